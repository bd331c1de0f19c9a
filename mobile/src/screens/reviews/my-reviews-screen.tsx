import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { OwnReviewList } from '@/components/reviews/own-review-list';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function MyReviewsScreen() {
  const { t } = useTranslation('reviews');
  return (
    <Screen header={<StackHeader title={t('own.title')} />}>
      <MemberGate message={t('own.guest')}>
        <OwnReviewList />
      </MemberGate>
    </Screen>
  );
}
