import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CardHeading } from '@/components/ui/card-heading';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { InquiryDetail } from '@/lib/api/generated/types.gen';
import { getDisplayName } from '@/lib/text/get-display-name';

import { DeviceSummary } from './device-summary';
import { ReplyCard } from './reply-card';

const PREVIEW_LINE_COUNT = 3;

interface ReceivedInquiryCardProps {
  inquiry: InquiryDetail;
  /** Makes the card a button with a shortened body. */
  onPress?: () => void;
}

/** An inquiry as a moderator sees it. */
export function ReceivedInquiryCard({ inquiry, onPress }: ReceivedInquiryCardProps) {
  const { t } = useTranslation('inquiries');
  const senderName = getDisplayName(inquiry.user);
  return (
    <Card onPress={onPress}>
      <CardHeading timestamp={inquiry.createdAt}>
        <Badge tone="primary" label={t(`categories.${inquiry.category}`)} />
        {inquiry.user.suspended && <Badge tone="danger" label={t('queue.suspended')} />}
      </CardHeading>
      <Row gap="sm">
        <Avatar name={senderName} photoUrl={inquiry.user.photoUrl} size={28} />
        <Text variant="label" fill>
          {senderName}
        </Text>
        {onPress && <Icon icon={ChevronRight} color="textTertiary" />}
      </Row>
      <Text selectable={!onPress} numberOfLines={onPress && PREVIEW_LINE_COUNT}>
        {inquiry.body}
      </Text>
      <DeviceSummary deviceInfo={inquiry.deviceInfo} />
      <ReplyCard inquiry={inquiry} />
    </Card>
  );
}
