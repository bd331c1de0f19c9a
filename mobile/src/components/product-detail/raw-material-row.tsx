import Info from 'lucide-react-native/icons/info';

import { AllergenBadge } from '@/components/products/allergen-badge';
import { Circle } from '@/components/ui/circle';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { RowLabel } from '@/components/ui/row-label';
import { Text } from '@/components/ui/text';
import { TouchableRow } from '@/components/ui/touchable-row';
import type { RawMaterialItem } from '@/lib/products/raw-material-items';

interface RawMaterialRowProps {
  item: RawMaterialItem;
  onExplain: (item: RawMaterialItem) => void;
}

/** One raw material. It is a button only when the glossary explains it. */
export function RawMaterialRow({ item, onExplain }: RawMaterialRowProps) {
  const content = (
    <>
      <Circle size={26} color="backgroundInset">
        <Text variant="caption" weight="semibold" color="textSecondary" allowFontScaling={false}>
          {item.position}
        </Text>
      </Circle>
      <RowLabel variant="label" label={item.name} description={item.glossaryEntry?.role} />
      {item.warnings.length > 0 && (
        <Column gap="xs" align="flex-end">
          {item.warnings.map((warning) => (
            <AllergenBadge key={warning.allergen} warning={warning} />
          ))}
        </Column>
      )}
    </>
  );
  return item.glossaryEntry ? (
    <TouchableRow onPress={() => onExplain(item)}>
      {content}
      <Icon icon={Info} size={18} color="textTertiary" />
    </TouchableRow>
  ) : (
    <Row gap="md" paddingVertical="sm">
      {content}
    </Row>
  );
}
