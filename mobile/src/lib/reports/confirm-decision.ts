import type { ReportTargetType } from '@/lib/api/generated/types.gen';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { i18n } from '@/lib/i18n/i18n';

type DecisionName = 'keep' | 'restore' | 'remove' | 'dismiss' | 'uphold';

export function confirmDecision(
  name: DecisionName,
  targetType: ReportTargetType,
): Promise<boolean> {
  const noun = i18n.t(`reports:targetNouns.${targetType}`);
  return requestConfirmation({
    title: i18n.t(`reports:decisions.${name}.title`, { noun }),
    message: i18n.t(`reports:decisions.${name}.message`),
    confirmLabel: i18n.t(`reports:decisions.${name}.label`),
    isDestructive: name === 'remove' || name === 'uphold',
  });
}
