import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { RowLabel } from './row-label';
import { Text } from './text';
import { TouchableRow } from './touchable-row';

export interface MenuRowProps {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: LucideIcon;
  /** An avatar or illustration; the label is then set in the heavier row style. */
  leading?: ReactNode;
  /** The current value as text, or an element such as a `Badge`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function MenuRow({
  label,
  onPress,
  description,
  icon,
  leading,
  trailing,
  hasChevron = true,
  isDestructive,
}: MenuRowProps) {
  return (
    <TouchableRow onPress={() => onPress()}>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <RowLabel
        label={label}
        description={description}
        variant={leading ? 'row' : 'body'}
        color={isDestructive ? 'danger' : 'textPrimary'}
      />
      {trailing ? (
        <View style={styles.trailing}>
          {typeof trailing === 'string' ? <Text color="textTertiary">{trailing}</Text> : trailing}
        </View>
      ) : null}
      {hasChevron && <Icon icon={ChevronRight} color="textTertiary" />}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({ trailing: { maxWidth: '50%' } });
