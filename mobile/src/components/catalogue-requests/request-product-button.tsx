import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '@/components/auth/write-button';

import { REQUEST_TYPE_ICONS } from './request-type-icons';

/** The action of a search without results. `query` prefills the name or the barcode. */
export function RequestProductButton({ query }: { query: string }) {
  const { t } = useTranslation('catalogue-requests');
  const navigation = useNavigation();
  return (
    <WriteButton
      icon={REQUEST_TYPE_ICONS.newProduct}
      label={t('types.newProduct.action')}
      onPress={() => navigation.navigate('CatalogueRequestForm', { type: 'newProduct', query })}
    />
  );
}
