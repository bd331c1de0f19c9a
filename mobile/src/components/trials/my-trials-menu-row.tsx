import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { MenuRow } from '@/components/ui/menu-row';
import { countDaysUntil } from '@/lib/trials/trial-labels';
import { useTrialMemberStatus } from '@/lib/trials/trial-queries';

export function MyTrialsMenuRow() {
  const { t } = useTranslation('trials');
  const navigation = useNavigation();
  const dueAt = useTrialMemberStatus().data?.nextReviewDueAt;
  return (
    <MenuRow
      icon={Gift}
      label={t('myTrials.title')}
      trailing={
        dueAt && <Badge tone="solid" label={t('reviewDue', { count: countDaysUntil(dueAt) })} />
      }
      onPress={() => navigation.navigate('MyTrials')}
    />
  );
}
