import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';
import Mail from 'lucide-react-native/icons/mail';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import type { TrialEventSummary } from '@/lib/api/generated/types.gen';

export function TrialConditions({ event }: { event: TrialEventSummary }) {
  const { t } = useTranslation('trials');
  const conditions = new Set([
    t(`conditions.species.${event.product.species}`),
    ...event.conditions,
    t('conditions.review', { count: event.reviewDueDays }),
    t('conditions.bar'),
  ]);
  return (
    <Column gap="sm">
      <SectionHeader title={t('conditions.title')} />
      {[...conditions].map((condition) => (
        <RuleRow key={condition} icon={Check} text={condition} />
      ))}
    </Column>
  );
}

export function DrawRules() {
  const { t } = useTranslation('trials');
  return (
    <Column gap="sm">
      <SectionHeader title={t('drawRules.title')} />
      <RuleRow icon={Dices} text={t('drawRules.random')} />
      <RuleRow icon={Mail} text={t('drawRules.notification')} />
      <RuleRow icon={Star} text={t('drawRules.review')} />
    </Column>
  );
}

function RuleRow({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row align="flex-start" gap="sm">
      <Column paddingVertical="xxs">
        <Icon icon={icon} size={18} color="primary" />
      </Column>
      <Text fill color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}
