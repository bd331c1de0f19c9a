import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { ProductCardSkeleton, renderProductCard } from '@/components/products/product-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { openTab } from '@/lib/navigation/navigation-ref';
import { useSavedProducts } from '@/lib/products/use-saved-products';

export function SavedProductsScreen() {
  const { t } = useTranslation('products');
  return (
    <Screen isGrouped header={<StackHeader title={t('saved.title')} />}>
      <MemberGate>
        <SavedProductList />
      </MemberGate>
    </Screen>
  );
}

function SavedProductList() {
  const { t } = useTranslation('products');
  const savedProductsQuery = useSavedProducts();
  return (
    <QueryList
      variant="cards"
      query={savedProductsQuery}
      renderItem={renderProductCard}
      skeleton={<ProductCardSkeleton />}
      emptyState={
        <EmptyState
          icon={Bookmark}
          title={t('saved.empty.title')}
          message={t('saved.empty.message')}
          action={<Button label={t('saved.empty.browse')} onPress={() => openTab('Catalogue')} />}
        />
      }
    />
  );
}
