import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { TextField } from '@/components/ui/text-field';

import { AnalysisFields } from './analysis-fields';
import { LabelSplitPreview, type LabelTextProps } from './label-split-preview';

export function IngredientFields({ control, originalRawMaterials }: LabelTextProps) {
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
        <LabelSplitPreview control={control} originalRawMaterials={originalRawMaterials} />
      </Column>
      <AnalysisFields control={control} />
    </>
  );
}
