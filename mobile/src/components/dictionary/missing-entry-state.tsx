import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

export function MissingEntryState() {
  const { t } = useTranslation('dictionary');
  return (
    <EmptyState
      icon={SearchX}
      title={t('entry.missingTitle')}
      message={t('entry.missingMessage')}
    />
  );
}
