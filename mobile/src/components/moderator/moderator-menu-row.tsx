import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { MenuRow } from '@/components/ui/menu-row';
import { useQueueCounts } from '@/lib/moderator/use-queue-counts';

export function ModeratorMenuRow() {
  const { t } = useTranslation(['moderator', 'account']);
  const navigation = useNavigation();
  const counts = useQueueCounts().data;
  const totalCount = counts ? Object.values(counts).reduce((sum, count) => sum + count) : 0;
  return (
    <MenuRow
      icon={ShieldCheck}
      label={t('account:menu.moderator')}
      trailing={
        totalCount > 0 && <Badge tone="solid" label={t('waiting', { count: totalCount })} />
      }
      onPress={() => navigation.navigate('Moderator')}
    />
  );
}
