import { Switch } from 'react-native';

import { MIN_HEIGHT, SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

import type { ToggleProps } from './checkbox';
import { Row } from './layout';
import { RowLabel } from './row-label';

export function SwitchRow({ label, description, value, onChange }: ToggleProps) {
  const { colors } = useTheme();
  return (
    <Row gap="md" paddingVertical="sm" style={{ minHeight: MIN_HEIGHT.control }}>
      <RowLabel label={label} description={description} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        hitSlop={SPACING.md}
        thumbColor={colors.textOnDark}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
      />
    </Row>
  );
}
