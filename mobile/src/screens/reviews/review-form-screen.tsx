import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { HiddenReviewContent } from '@/components/reviews/hidden-review-content';
import { ReviewForm } from '@/components/reviews/review-form';
import { StackHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonRow } from '@/components/ui/skeleton';
import type { ScreenProps } from '@/constants/routes';
import { MIN_HEIGHT } from '@/constants/spacing';
import { useReviewFormData } from '@/lib/reviews/use-review-form-data';

export function ReviewFormScreen({ route }: ScreenProps<'ReviewForm'>) {
  const { t } = useTranslation('reviews');
  const formQuery = useReviewFormData(route.params.productId);
  const formTitle = formQuery.data?.status.review ? t('form.editTitle') : t('form.createTitle');
  const title = formQuery.data?.status.hiddenReason ? t('form.hiddenTitle') : formTitle;
  return (
    <Screen header={<StackHeader leading="close" title={title} />}>
      <MemberGate message={t('form.guest')}>
        <QueryContent query={formQuery} skeleton={<ReviewFormSkeleton />}>
          {({ product, status }) =>
            status.hiddenReason ? (
              <HiddenReviewContent product={product} status={status} />
            ) : (
              <ReviewForm key={product.id} product={product} status={status} />
            )
          }
        </QueryContent>
      </MemberGate>
    </Screen>
  );
}

function ReviewFormSkeleton() {
  return (
    <>
      <SkeletonRow />
      <Column gap="xl" padding="lg" align="center">
        <Skeleton width={220} height={40} />
        <Skeleton height={MIN_HEIGHT.chip} />
        <Skeleton height={MIN_HEIGHT.control} />
        <Skeleton height={132} />
      </Column>
    </>
  );
}
