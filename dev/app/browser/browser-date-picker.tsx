import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { InputFrame } from '@/components/ui/input-frame';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/spacing';
import { FONT_FAMILY } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';
import type { DatePickerProps } from '@/lib/dependencies';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDatePicker(props: DatePickerProps) {
  const { title, mode, initialDate, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const { type, pattern } = INPUTS[mode];

  function confirmDate(): void {
    if (inputRef.current?.reportValidity()) onConfirm(parseISO(inputRef.current.value));
  }

  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <InputFrame>
        <input
          ref={inputRef}
          data-testid="date-input"
          aria-label={title}
          type={type}
          required
          defaultValue={format(initialDate, pattern)}
          min={minimumDate && format(minimumDate, pattern)}
          max={maximumDate && format(maximumDate, pattern)}
          style={{
            colorScheme,
            padding: SPACING.md,
            border: 'none',
            background: 'none',
            font: `16px ${FONT_FAMILY.regular}`,
          }}
        />
      </InputFrame>
      <Button label={t('actions.done')} onPress={confirmDate} />
    </Sheet>
  );
}
