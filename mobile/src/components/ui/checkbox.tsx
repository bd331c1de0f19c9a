import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStyles } from '@/hooks/create-styles';

import { Icon } from './icon';
import { RowLabel } from './row-label';
import { TouchableRow } from './touchable-row';

export interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, description, value, onChange }: ToggleProps) {
  const styles = useStyles();
  return (
    <TouchableRow
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.box, value && styles.checkedBox]}>
        {value && <Icon icon={Check} size={15} color="textOnPrimary" />}
      </View>
      <RowLabel variant="label" label={label} description={description} />
    </TouchableRow>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
