import PackageSearch from 'lucide-react-native/icons/package-search';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '@/components/ui/not-found-state';
import { openTab } from '@/lib/navigation/navigation-ref';

export function ProductNotFoundState() {
  const { t } = useTranslation('products');
  return (
    <NotFoundState
      icon={PackageSearch}
      title={t('notFound.title')}
      action={{ label: t('notFound.action'), onPress: () => openTab('Catalogue') }}
    />
  );
}
