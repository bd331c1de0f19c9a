import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { Field } from '@/components/ui/field';
import { formatDate } from '@/lib/text/format-date';
import {
  getWeekStart,
  type TrialEventOutput,
  type TrialEventValues,
} from '@/lib/trials/trial-event-form-schema';

const WEEK_COUNT = 8;

interface EventWeekFieldProps {
  form: UseFormReturn<TrialEventValues, unknown, TrialEventOutput>;
  /** Offered even when it is outside the upcoming weeks. */
  savedWeekStart: string | undefined;
}

/** Chooses the opening Monday, and moves the deadline and the announcement with it. */
export function EventWeekField({ form, savedWeekStart }: EventWeekFieldProps) {
  const { t } = useTranslation('trials');
  const weekStarts = new Set(Array.from({ length: WEEK_COUNT }, (_, index) => getWeekStart(index)));
  if (savedWeekStart) weekStarts.add(savedWeekStart);
  const options = [...weekStarts].sort().map((value) => ({
    value,
    label: value === getWeekStart(0) ? t('editor.thisWeek') : formatDate(value),
  }));

  function shiftDates(dayCount: number): void {
    for (const name of ['applyUntil', 'announceAt'] as const) {
      form.setValue(name, addDays(parseISO(form.getValues(name)), dayCount).toISOString());
      form.clearErrors(name);
    }
  }

  return (
    <Field control={form.control} name="weekStart" label={t('editor.weekStart')}>
      {({ value, onChange }) => (
        <ChipGroup
          wrap
          options={options}
          value={value}
          onChange={(weekStart) => {
            shiftDates(differenceInCalendarDays(parseISO(weekStart), parseISO(value)));
            onChange(weekStart);
          }}
        />
      )}
    </Field>
  );
}
