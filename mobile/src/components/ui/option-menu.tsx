import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { OptionSheet } from './option-sheet';
import type { RadioListProps } from './radio-list';
import { TextLink } from './text-link';

interface OptionMenuProps<Value> extends RadioListProps<Value> {
  title: string;
}

/** Shows the current choice, such as a sort order, and opens an `OptionSheet` to change it. */
export function OptionMenu<const Value>(props: OptionMenuProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <TextLink
        variant="hint"
        color="textPrimary"
        label={selectedOption?.label ?? props.title}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet {...props} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
