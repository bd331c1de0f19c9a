import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { ProductCategory } from '@/lib/api/generated/types.gen';
import type { ProductFieldProps } from '@/lib/product-form/product-form-schema';
import { NUTRIENTS } from '@/lib/products/product-labels';

const INEDIBLE_CATEGORIES: ProductCategory[] = ['grooming', 'toy', 'other'];
const MIN_CELL_WIDTH = 130;

/** Hidden for an inedible product, unless that would hide a value that is submitted. */
export function AnalysisFields({ control }: ProductFieldProps) {
  const { t } = useTranslation(['catalogue-requests', 'products']);
  const [category, analysis, kcalPerKg] = useWatch({
    control,
    name: ['category', 'analysis', 'kcalPerKg'],
  });
  // Two columns, or one when the text is enlarged.
  const minWidth = MIN_CELL_WIDTH * useWindowDimensions().fontScale;
  const cellStyle = { flexBasis: '40%', flexGrow: 1, minWidth } as const;
  const hasValues = [...Object.values(analysis), kcalPerKg].some(Boolean);
  if (category && INEDIBLE_CATEGORIES.includes(category) && !hasValues) return null;

  return (
    <>
      <Divider />
      <Column gap="xs">
        <SectionHeader title={t('productForm.analysisTitle')} />
        <Text variant="hint" color="textTertiary">
          {t('productForm.analysisHint')}
        </Text>
      </Column>
      <Row wrap gap="md" align="flex-start">
        {NUTRIENTS.map((nutrient) => (
          <View key={nutrient} style={cellStyle}>
            <TextField
              control={control}
              name={`analysis.${nutrient}`}
              label={t(`products:nutrients.${nutrient}`)}
              suffix="%"
              keyboardType="decimal-pad"
              returnKeyType="next"
            />
          </View>
        ))}
        <View style={cellStyle}>
          <TextField
            control={control}
            name="kcalPerKg"
            label={t('productForm.energy')}
            suffix={t('productForm.energyUnit')}
            keyboardType="decimal-pad"
          />
        </View>
      </Row>
    </>
  );
}
