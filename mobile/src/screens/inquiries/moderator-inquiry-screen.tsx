import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { ReplyForm } from '@/components/inquiries/reply-form';
import { StackHeader } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { TextCardSkeleton } from '@/components/ui/text-card-skeleton';
import type { ScreenProps } from '@/constants/routes';
import { useInquiry } from '@/lib/inquiries/inquiry-queries';

export function ModeratorInquiryScreen({ route }: ScreenProps<'ModeratorInquiry'>) {
  const { t } = useTranslation('inquiries');
  return (
    <Screen header={<StackHeader title={t('reply.title')} />}>
      <ModeratorGate>
        <InquiryContent inquiryId={route.params.inquiryId} />
      </ModeratorGate>
    </Screen>
  );
}

function InquiryContent({ inquiryId }: { inquiryId: string }) {
  return (
    <QueryContent
      query={useInquiry(inquiryId)}
      skeleton={
        <Column padding="lg">
          <TextCardSkeleton />
        </Column>
      }
    >
      {(inquiry) => <ReplyForm inquiry={inquiry} />}
    </QueryContent>
  );
}
