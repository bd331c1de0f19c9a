import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestLink } from '@/components/catalogue-requests/request-link';
import { Column } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import { buildRawMaterialItems, type RawMaterialItem } from '@/lib/products/raw-material-items';
import { formatDate } from '@/lib/text/format-date';

import { GlossarySheet } from './glossary-sheet';
import { RawMaterialRow } from './raw-material-row';

const COLLAPSED_ROW_COUNT = 6;

export function RawMaterialsSection({ product }: { product: ProductDetail }) {
  const { t } = useTranslation('products');
  const [isExpanded, setIsExpanded] = useState(false);
  const [explainedItem, setExplainedItem] = useState<RawMaterialItem>();
  const items = buildRawMaterialItems(product, useSelectedPet());
  // A row with an allergen warning stays visible however far down the label it is.
  const collapsedItems = items.filter(
    (item) => item.position <= COLLAPSED_ROW_COUNT || item.warnings.length > 0,
  );
  const expandLink = collapsedItems.length < items.length && (
    <TextLink
      variant="hint"
      label={
        isExpanded
          ? t('rawMaterials.showFewer')
          : t('rawMaterials.showAll', { total: items.length })
      }
      trailingIcon={isExpanded ? ChevronUp : ChevronDown}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  return (
    <Column gap="md" padding="lg">
      <SectionHeader title={t('rawMaterials.title')} action={expandLink} />
      {items.length === 0 ? (
        <Column gap="md">
          <Text color="textSecondary">{t('rawMaterials.empty')}</Text>
          <RequestLink type="ingredient" productId={product.id} />
        </Column>
      ) : (
        <View>
          {(isExpanded ? items : collapsedItems).map((item) => (
            <RawMaterialRow key={item.position} item={item} onExplain={setExplainedItem} />
          ))}
        </View>
      )}
      <Text variant="caption" color="textTertiary">
        {t('rawMaterials.updated', { date: formatDate(product.updatedAt) })}
      </Text>
      <RequestLink type="correction" productId={product.id} />
      <GlossarySheet item={explainedItem} onClose={() => setExplainedItem(undefined)} />
    </Column>
  );
}
