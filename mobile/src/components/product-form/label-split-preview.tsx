import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { isLabelEdited, useLabelSplit } from '@/lib/product-form/label-split';
import type { ProductFieldProps } from '@/lib/product-form/product-form-schema';

export interface LabelTextProps extends ProductFieldProps {
  originalRawMaterials: string[] | undefined;
}

/** Shows how the server splits the label text, once that text has been edited. */
export function LabelSplitPreview({ control, originalRawMaterials }: LabelTextProps) {
  const { t } = useTranslation('catalogue-requests', { keyPrefix: 'productForm' });
  const labelText = useWatch({ control, name: 'labelText' }).trim();
  const splitQuery = useLabelSplit(
    useDebouncedValue(isLabelEdited(labelText, originalRawMaterials) ? labelText : ''),
  );
  const rawMaterials = splitQuery.data ?? [];

  if (splitQuery.isError) {
    return (
      <TextLink
        variant="hint"
        icon={RotateCw}
        label={t('splitFailed')}
        onPress={splitQuery.refetch}
      />
    );
  }
  if (rawMaterials.length === 0) return null;
  return (
    <Card variant="inset" gap="sm">
      <Text aria-live="polite" variant="hint" weight="semibold">
        {t('splitCount', { count: rawMaterials.length })}
      </Text>
      <Row wrap gap="xs">
        {rawMaterials.map((name, index) => (
          <Badge key={index} tone="outline" label={t('splitItem', { position: index + 1, name })} />
        ))}
      </Row>
    </Card>
  );
}
