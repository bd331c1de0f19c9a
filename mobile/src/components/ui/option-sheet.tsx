import { RadioList, type RadioListProps } from './radio-list';
import { Sheet, type SheetControlProps } from './sheet';

interface OptionSheetProps<Value> extends SheetControlProps, RadioListProps<Value> {
  title: string;
}

/** A single choice in a sheet, which closes on selection. */
export function OptionSheet<const Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <RadioList
        options={options}
        value={value}
        onChange={(selectedValue) => {
          sheetProps.onClose();
          onChange(selectedValue);
        }}
      />
    </Sheet>
  );
}
