import { useTranslation } from 'react-i18next';

import { AllergenBadge } from '@/components/products/allergen-badge';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { RawMaterialItem } from '@/lib/products/raw-material-items';

interface GlossarySheetProps {
  /** The raw material to explain; undefined closes the sheet. */
  item: RawMaterialItem | undefined;
  onClose: () => void;
}

export function GlossarySheet({ item, onClose }: GlossarySheetProps) {
  const { t } = useTranslation('products');
  const entry = item?.glossaryEntry;
  return (
    <Sheet title={entry?.name ?? ''} isVisible={Boolean(entry)} onClose={onClose}>
      {entry && (
        <>
          <Row gap="xs" wrap>
            <Badge tone="primary" label={entry.role} />
            {item.warnings.map((warning) => (
              <AllergenBadge key={warning.allergen} warning={warning} />
            ))}
          </Row>
          <Text>{entry.explanation}</Text>
          <Card variant="inset" gap="xxs">
            <Text variant="caption" color="textSecondary">
              {t('rawMaterials.labelPosition', { position: item.position })}
            </Text>
            <Text variant="label">{item.name}</Text>
          </Card>
        </>
      )}
    </Sheet>
  );
}
