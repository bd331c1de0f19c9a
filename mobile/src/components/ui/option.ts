/** One choice of a selection control. */
export interface Option<Value> {
  value: Value;
  label: string;
}

export interface SingleChoiceProps<Value, OptionDetails = unknown> {
  options: readonly (Option<Value> & OptionDetails)[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
