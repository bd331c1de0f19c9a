import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { TextCardSkeleton } from '@/components/ui/text-card-skeleton';
import type { InquiryDetail } from '@/lib/api/generated/types.gen';
import { useInquiryQueue } from '@/lib/inquiries/inquiry-queries';
import { navigationRef } from '@/lib/navigation/navigation-ref';

import { ReceivedInquiryCard } from './received-inquiry-card';

export function InquiryQueue() {
  const { t } = useTranslation('inquiries', { keyPrefix: 'queue' });
  return (
    <QueryList
      variant="cards"
      query={useInquiryQueue()}
      renderItem={renderQueuedInquiry}
      skeleton={<TextCardSkeleton />}
      emptyState={
        <EmptyState icon={MailCheck} title={t('emptyTitle')} message={t('emptyMessage')} />
      }
    />
  );
}

function renderQueuedInquiry({ item }: { item: InquiryDetail }) {
  return (
    <ReceivedInquiryCard
      inquiry={item}
      onPress={() => navigationRef.navigate('ModeratorInquiry', { inquiryId: item.id })}
    />
  );
}
