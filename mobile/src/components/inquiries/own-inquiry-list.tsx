import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CardHeading } from '@/components/ui/card-heading';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { Text } from '@/components/ui/text';
import { TextCardSkeleton } from '@/components/ui/text-card-skeleton';
import type { InquiryDetail } from '@/lib/api/generated/types.gen';
import { useOwnInquiries } from '@/lib/inquiries/inquiry-queries';

import { ReplyCard } from './reply-card';

const STATUS_APPEARANCE = {
  open: { tone: 'info', icon: Clock },
  answered: { tone: 'success', icon: Check },
} as const;

export function OwnInquiryList() {
  const { t } = useTranslation('inquiries');
  return (
    <QueryList
      variant="cards"
      hasFloatingButton
      query={useOwnInquiries()}
      renderItem={renderOwnInquiry}
      skeleton={<TextCardSkeleton />}
      emptyState={
        <EmptyState icon={Mail} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      }
    />
  );
}

function renderOwnInquiry({ item }: { item: InquiryDetail }) {
  return <OwnInquiryCard inquiry={item} />;
}

function OwnInquiryCard({ inquiry }: { inquiry: InquiryDetail }) {
  const { t } = useTranslation('inquiries');
  return (
    <Card>
      <CardHeading timestamp={inquiry.createdAt}>
        <Badge tone="primary" label={t(`categories.${inquiry.category}`)} />
        <Badge {...STATUS_APPEARANCE[inquiry.status]} label={t(`statuses.${inquiry.status}`)} />
      </CardHeading>
      <Text selectable>{inquiry.body}</Text>
      <ReplyCard inquiry={inquiry} />
    </Card>
  );
}
