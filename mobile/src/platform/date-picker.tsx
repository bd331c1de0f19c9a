import { useTranslation } from 'react-i18next';
import NativeDatePicker from 'react-native-date-picker';

import { useTheme } from '@/hooks/use-theme';
import type { DatePickerProps } from '@/lib/dependencies';

export function DatePicker({ initialDate, ...pickerProps }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  return (
    <NativeDatePicker
      {...pickerProps}
      modal
      open
      date={initialDate}
      theme={colorScheme}
      buttonColor={colors.primary}
      dividerColor={colors.primary}
      confirmText={t('actions.done')}
      cancelText={t('actions.cancel')}
    />
  );
}
