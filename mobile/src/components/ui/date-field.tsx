import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { type DatePickerProps, getDependencies } from '@/lib/dependencies';
import { formatDate, formatDateTime } from '@/lib/text/format-date';

import { type BaseFieldProps, Field } from './field';
import { SelectButton } from './select-button';

const MODES = {
  date: { formatValue: formatDate, serializeDate: (date: Date) => format(date, 'yyyy-MM-dd') },
  datetime: {
    formatValue: formatDateTime,
    serializeDate: (date: Date) => startOfMinute(date).toISOString(),
  },
};

interface DateFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output>
  extends
    BaseFieldProps<Values, Name, Output>,
    Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  label: string;
  placeholder: string;
}

/** A field whose value is an ISO date or timestamp, as `mode` selects, or '' when empty. */
export function DateField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  mode,
  minimumDate,
  maximumDate,
  placeholder,
  ...fieldProps
}: DateFieldProps<Values, Name, Output>) {
  const { DatePicker } = getDependencies();
  const { formatValue, serializeDate } = MODES[mode];
  const [pickerDate, setPickerDate] = useState<Date | null>(null);

  return (
    <Field {...fieldProps}>
      {({ value, onChange, isInvalid }) => (
        <>
          <SelectButton
            label={fieldProps.label}
            valueText={value ? formatValue(value) : undefined}
            placeholder={placeholder}
            icon={CalendarDays}
            isInvalid={isInvalid}
            onPress={() => setPickerDate(value ? parseISO(value) : new Date())}
          />
          {pickerDate && (
            <DatePicker
              title={fieldProps.label}
              mode={mode}
              initialDate={pickerDate}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              onCancel={() => setPickerDate(null)}
              onConfirm={(date) => {
                setPickerDate(null);
                onChange(serializeDate(date) as typeof value);
              }}
            />
          )}
        </>
      )}
    </Field>
  );
}
