import { use, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { IdentityFields } from '@/components/product-form/identity-fields';
import { IngredientFields } from '@/components/product-form/ingredient-fields';
import { ScrollToFieldContext } from '@/components/ui/field';
import { SPACING } from '@/constants/spacing';
import type { CatalogueRequestDetail } from '@/lib/api/generated/types.gen';
import type { ProductFieldProps } from '@/lib/product-form/product-form-schema';

interface AmendmentFieldsProps extends ProductFieldProps {
  request: CatalogueRequestDetail;
}

/** The fields of the member's form. They mount below the changes, so they scroll into view. */
export function AmendmentFields({ control, request }: AmendmentFieldsProps) {
  const scrollToField = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  const hasScrolled = useRef(false);

  function scrollIntoViewOnce(): void {
    if (viewRef.current && !hasScrolled.current) scrollToField?.(viewRef.current);
    hasScrolled.current = true;
  }

  return (
    <View ref={viewRef} onLayout={scrollIntoViewOnce} style={styles.fields}>
      {request.type !== 'ingredient' && (
        <IdentityFields control={control} productId={request.product.id} />
      )}
      <IngredientFields
        control={control}
        originalRawMaterials={request.proposedValues.rawMaterials}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg + SPACING.xs } });
