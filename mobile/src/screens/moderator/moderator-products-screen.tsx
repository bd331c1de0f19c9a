import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { ProductSearchList } from '@/components/products/product-search-list';
import { FloatingButton } from '@/components/ui/floating-button';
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
        <FloatingButton
          icon={Plus}
          label={t('products.add')}
          onPress={() => navigation.navigate('ProductForm')}
        />
      </ModeratorGate>
    </Screen>
  );
}
