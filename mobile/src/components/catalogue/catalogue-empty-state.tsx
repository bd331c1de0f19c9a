import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { RequestProductButton } from '@/components/catalogue-requests/request-product-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { DEFAULT_FILTERS } from '@/lib/products/catalogue-filters';

import type { FilterControlProps } from './filter-sheet';

export function CatalogueEmptyState({
  filters,
  onFiltersChange,
  query,
}: FilterControlProps & { query: string }) {
  const { t } = useTranslation('products');
  const { sort, ...conditions } = filters;
  const title =
    query === '' ? t('catalogue.empty.title') : t('catalogue.empty.queryTitle', { query });

  if (Object.values(conditions).some(Boolean)) {
    return (
      <EmptyState
        isCompact={query !== ''}
        icon={SearchX}
        title={title}
        message={t('catalogue.empty.filteredMessage')}
        action={
          <Button
            variant="secondary"
            label={t('catalogue.empty.clearFilters')}
            onPress={() => onFiltersChange({ ...DEFAULT_FILTERS, sort })}
          />
        }
      />
    );
  }
  return (
    <EmptyState
      isCompact={query !== ''}
      icon={SearchX}
      title={title}
      message={t('catalogue.empty.message')}
      action={<RequestProductButton query={query} />}
    />
  );
}
