import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ProductRow } from '@/components/products/product-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useProductByBarcode } from '@/lib/product-form/barcode-lookup';
import type { ProductFieldProps } from '@/lib/product-form/product-form-schema';

export interface BarcodeFieldProps extends ProductFieldProps {
  /** The product being edited, whose own barcode is not a duplicate. */
  productId?: string | null;
}

/** Offers the existing product when the typed barcode is already in the catalogue. */
export function BarcodeField({ control, productId }: BarcodeFieldProps) {
  const { t } = useTranslation('catalogue-requests', { keyPrefix: 'productForm' });
  const navigation = useNavigation();
  const barcodeText = useDebouncedValue(useWatch({ control, name: 'barcode' }));
  const knownProduct = useProductByBarcode(barcodeText);
  return (
    <Column gap="sm">
      <TextField
        control={control}
        name="barcode"
        label={t('barcode')}
        placeholder={t('barcodePlaceholder')}
        keyboardType="number-pad"
        returnKeyType="next"
      />
      {knownProduct && knownProduct.id !== productId && (
        <Card
          variant="tint"
          gap="sm"
          onPress={() => navigation.navigate('Product', { productId: knownProduct.id })}
        >
          <Text aria-live="polite" variant="label" color="primary">
            {t('knownBarcode')}
          </Text>
          <ProductRow
            product={knownProduct}
            trailing={<Icon icon={ChevronRight} color="primary" />}
          />
        </Card>
      )}
    </Column>
  );
}
