import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { CreateButton } from '@/components/moderator/create-button';
import { ProductSearchList } from '@/components/products/product-search-list';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';

export function ModeratorProductsScreen({ navigation }: ScreenProps<'ModeratorProducts'>) {
  const { t } = useTranslation('moderator');
  return (
    <Screen header={<StackHeader title={t('products.title')} />}>
      <ModeratorGate>
        <ProductSearchList
          hasFloatingButton
          suggestionFilters={{ sort: 'newest' }}
          onSelect={({ id }) => navigation.navigate('ProductForm', { productId: id })}
        />
        <CreateButton
          label={t('products.add')}
          onPress={() => navigation.navigate('ProductForm')}
        />
      </ModeratorGate>
    </Screen>
  );
}
