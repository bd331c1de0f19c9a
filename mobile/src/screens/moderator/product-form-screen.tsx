import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { CurrentProductContent } from '@/components/product-form/current-product-content';
import { ProductEditor } from '@/components/product-form/product-editor';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>) {
  const { t } = useTranslation('moderator');
  const productId = route.params?.productId;
  const title = t(productId ? 'products.edit' : 'products.add');
  return (
    <Screen header={<StackHeader leading="close" title={title} />}>
      <ModeratorGate>
        {productId ? (
          <CurrentProductContent key={productId} productId={productId}>
            {(product) => <ProductEditor latestProduct={product} />}
          </CurrentProductContent>
        ) : (
          <ProductEditor />
        )}
      </ModeratorGate>
    </Screen>
  );
}
