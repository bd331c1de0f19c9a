import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

export function NoTrialsState({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation('trials');
  return (
    <EmptyState
      icon={Gift}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      isCompact={isCompact}
    />
  );
}
