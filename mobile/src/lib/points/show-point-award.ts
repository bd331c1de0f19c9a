import type { PointAward } from '@/lib/api/generated/types.gen';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';

/** Shows `message`, such as "Post published.", followed by the points earned. */
export function showPointAward(message: string, { amount, isLimited }: PointAward): void {
  const sentences = [
    message,
    amount > 0 && i18n.t('pointAward.earned', { count: amount }),
    isLimited && i18n.t('pointAward.limited'),
  ];
  showToast(sentences.filter(Boolean).join(' '));
}
