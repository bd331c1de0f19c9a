import type { LucideIcon } from 'lucide-react-native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import Scale from 'lucide-react-native/icons/scale';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/icon-circle';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { PointEntryDetail, PointReason } from '@/lib/api/generated/types.gen';
import { formatRelativeTime } from '@/lib/text/format-date';

const REASON_ICONS: Record<PointReason, LucideIcon> = {
  review: Star,
  trialReview: Gift,
  post: PenLine,
  comment: MessageCircle,
  donation: HeartHandshake,
  adjustment: Scale,
};

export function PointEntryRow({ entry }: { entry: PointEntryDetail }) {
  const { t } = useTranslation('points');
  const { amount, reason, kind, subjectTitle, createdAt } = entry;
  const hasLargeText = useHasLargeText();
  const isEarned = amount > 0;
  return (
    <Row accessible gap="md" paddingHorizontal="lg" paddingVertical="md">
      {!hasLargeText && (
        <IconCircle
          icon={REASON_ICONS[reason]}
          tone={kind === 'reversal' ? 'neutral' : 'primary'}
        />
      )}
      <Column fill>
        <Text weight="semibold">{t(`kinds.${kind}`, { reason: t(`reasons.${reason}`) })}</Text>
        <Text variant="hint" color="textTertiary" numberOfLines={1}>
          {subjectTitle}
        </Text>
      </Column>
      <Column align="flex-end">
        <Text weight="bold" color={isEarned ? 'success' : 'textPrimary'}>
          {t(isEarned ? 'earned' : 'deducted', { amount: Math.abs(amount) })}
        </Text>
        <Text variant="caption" color="textTertiary">
          {formatRelativeTime(createdAt)}
        </Text>
      </Column>
    </Row>
  );
}
