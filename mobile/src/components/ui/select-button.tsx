import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard } from 'react-native';

import { SPACING } from '@/constants/spacing';

import { Icon } from './icon';
import { InputFrame } from './input-frame';
import { Text } from './text';
import { TouchableRow } from './touchable-row';

interface SelectButtonProps {
  /** The field's label, for accessibility. */
  label: string;
  valueText: string | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: LucideIcon;
  isInvalid?: boolean;
}

/** Looks like an input and opens a picker: a date, a breed, a product. */
export function SelectButton({
  label,
  valueText,
  placeholder,
  onPress,
  icon = ChevronDown,
  isInvalid,
}: SelectButtonProps) {
  const displayedText = valueText ?? placeholder;
  return (
    <InputFrame isInvalid={isInvalid}>
      <TouchableRow
        aria-label={`${label}, ${displayedText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={{ paddingHorizontal: SPACING.md }}
      >
        <Text fill color={valueText === undefined ? 'textTertiary' : 'textPrimary'}>
          {displayedText}
        </Text>
        <Icon icon={icon} color="textSecondary" />
      </TouchableRow>
    </InputFrame>
  );
}
