import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { MenuRow } from '@/components/ui/menu-row';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { countDaysUntil } from '@/lib/trials/trial-labels';
import { useTrialMemberStatus } from '@/lib/trials/trial-queries';

export function MyTrialsMenuRow() {
  const { t } = useTranslation('trials');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const dueAt = useTrialMemberStatus().data?.nextReviewDueAt;
  const dueText = dueAt ? t('reviewDue', { count: countDaysUntil(dueAt) }) : undefined;
  return (
    <MenuRow
      icon={Gift}
      label={t('myTrials.title')}
      description={isNarrowScreen ? dueText : undefined}
      trailing={dueText && !isNarrowScreen && <Badge tone="solid" label={dueText} />}
      onPress={() => navigation.navigate('MyTrials')}
    />
  );
}
