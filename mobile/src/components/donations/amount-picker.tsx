import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup } from '@/components/ui/chip-group';
import { IconCircle } from '@/components/ui/icon-circle';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DONATION_STEP } from '@/constants/donations';
import { playSelectionHaptic } from '@/lib/feedback/haptics';
import { formatNumber } from '@/lib/text/format-number';

const PRESET_AMOUNTS = [100, 500, 1000];

interface AmountPickerProps {
  amount: number;
  balance: number;
  onChange: (amount: number) => void;
}

/** Picks a multiple of `DONATION_STEP`, which may exceed `balance`. */
export function AmountPicker({ amount, balance, onChange }: AmountPickerProps) {
  const { t } = useTranslation('donations');
  const options = PRESET_AMOUNTS.map((value) => ({ value, label: formatNumber(value) }));
  const maxAmount = balance - (balance % DONATION_STEP);
  if (maxAmount > 0 && !PRESET_AMOUNTS.includes(maxAmount)) {
    options.push({ value: maxAmount, label: t('donate.maximum') });
  }

  function selectAmount(newAmount: number): void {
    playSelectionHaptic();
    onChange(newAmount);
  }

  return (
    <Column gap="md" align="center">
      <Row gap="md" paddingHorizontal="lg" style={styles.stepper}>
        <Touchable
          aria-label={t('donate.decrease', { step: DONATION_STEP })}
          isDisabled={amount <= DONATION_STEP}
          onPress={() => selectAmount(amount - DONATION_STEP)}
        >
          <IconCircle icon={Minus} size={48} />
        </Touchable>
        <Column fill align="center" accessible aria-live="polite">
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(amount)}
          </Text>
          <Text variant="hint" color="textSecondary">
            {t('donate.unit')}
          </Text>
        </Column>
        <Touchable
          aria-label={t('donate.increase', { step: DONATION_STEP })}
          onPress={() => selectAmount(amount + DONATION_STEP)}
        >
          <IconCircle icon={Plus} size={48} />
        </Touchable>
      </Row>
      <ChipGroup wrap options={options} value={amount} onChange={selectAmount} />
    </Column>
  );
}

const styles = StyleSheet.create({ stepper: { alignSelf: 'stretch' } });
