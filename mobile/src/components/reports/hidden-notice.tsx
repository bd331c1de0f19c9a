import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import type { Tone } from '@/constants/colors';
import type { HiddenReason, ReportTargetType } from '@/lib/api/generated/types.gen';

const HIDDEN_TONES: Record<HiddenReason, Tone> = {
  pendingModeration: 'caution',
  violation: 'danger',
};

interface HiddenNoticeProps {
  targetType: ReportTargetType;
  reason: HiddenReason | null;
}

/** Explains why content is hidden. It renders nothing for visible content. */
export function HiddenNotice({ targetType, reason }: HiddenNoticeProps) {
  const { t } = useTranslation('reports');
  if (!reason) return null;
  return (
    <Notice
      tone={HIDDEN_TONES[reason]}
      icon={EyeOff}
      title={t(`hidden.${reason}.title`)}
      message={t(`hidden.${reason}.message`, { noun: t(`targetNouns.${targetType}`) })}
    />
  );
}

export function HiddenBadge({ reason }: { reason: HiddenReason }) {
  const { t } = useTranslation('reports');
  return <Badge tone={HIDDEN_TONES[reason]} icon={EyeOff} label={t(`hidden.${reason}.title`)} />;
}
