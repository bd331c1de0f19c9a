import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { LogoMark } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import type { InquiryDetail } from '@/lib/api/generated/types.gen';
import { formatRelativeTime } from '@/lib/text/format-date';

export function ReplyCard({ inquiry }: { inquiry: InquiryDetail }) {
  const { t } = useTranslation('inquiries');
  if (!inquiry.answeredAt) return null;
  return (
    <Card variant="tint" gap="sm">
      <Row gap="sm">
        <LogoMark size={22} />
        <Text variant="label" fill>
          {t('list.replyAuthor')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatRelativeTime(inquiry.answeredAt)}
        </Text>
      </Row>
      <Text selectable>{inquiry.reply}</Text>
    </Card>
  );
}
