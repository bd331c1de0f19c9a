import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { TextField } from '@/components/ui/text-field';
import type { ProductFieldProps } from '@/lib/product-form/product-form-schema';

import { AnalysisFields } from './analysis-fields';
import { LabelSplitPreview } from './label-split-preview';

export function IngredientFields({ control }: ProductFieldProps) {
  const { t } = useTranslation('catalogue-requests', { keyPrefix: 'productForm' });
  return (
    <>
      <Divider />
      <SectionHeader title={t('labelTitle')} />
      <Column gap="sm">
        <TextField
          control={control}
          name="labelText"
          label={t('rawMaterials')}
          placeholder={t('rawMaterialsPlaceholder')}
          autoCorrect={false}
          multiline
        />
        <LabelSplitPreview control={control} />
      </Column>
      <AnalysisFields control={control} />
    </>
  );
}
