import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { RequestForm } from '@/components/catalogue-requests/request-form';
import { CurrentProductContent } from '@/components/product-form/current-product-content';
import { ProductSearchList } from '@/components/products/product-search-list';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';

export function CatalogueRequestFormScreen({
  route,
  navigation,
}: ScreenProps<'CatalogueRequestForm'>) {
  const { t } = useTranslation(['catalogue-requests', 'products']);
  const { type, productId, query } = route.params;
  const needsProduct = type !== 'newProduct' && !productId;
  const title = needsProduct ? t('products:picker.title') : t(`types.${type}.action`);

  function renderContent(): ReactElement {
    if (type === 'newProduct') return <RequestForm type={type} query={query} />;
    if (!productId) {
      return <ProductSearchList onSelect={({ id }) => navigation.setParams({ productId: id })} />;
    }
    return (
      <CurrentProductContent key={productId} productId={productId}>
        {(product) => <RequestForm type={type} initialProduct={product} />}
      </CurrentProductContent>
    );
  }

  return (
    <Screen header={<StackHeader leading="close" title={title} />}>
      <MemberGate message={t('list.guestMessage')}>{renderContent()}</MemberGate>
    </Screen>
  );
}
