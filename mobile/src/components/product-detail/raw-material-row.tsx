import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { AllergenBadge } from '@/components/products/allergen-badge';
import { Circle } from '@/components/ui/circle';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TouchableRow } from '@/components/ui/touchable-row';
import { SPACING } from '@/constants/spacing';
import type { RawMaterialItem } from '@/lib/products/raw-material-items';

/** A longer name is a bracketed list, such as a vitamin mix, and is set as running text. */
const LONG_NAME_LENGTH = 80;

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
      <Column fill gap="xxs">
        <Row gap="xs" wrap>
          <Text
            variant="label"
            weight={item.name.length > LONG_NAME_LENGTH ? 'regular' : 'semibold'}
            style={styles.name}
          >
            {item.name}
          </Text>
          {item.warnings.map((warning) => (
            <AllergenBadge key={warning.allergen} warning={warning} />
          ))}
        </Row>
        {item.glossaryEntry && (
          <Text variant="hint" color="textTertiary">
            {item.glossaryEntry.role}
          </Text>
        )}
      </Column>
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

const styles = StyleSheet.create({ name: { flexShrink: 1, marginRight: SPACING.xs } });
