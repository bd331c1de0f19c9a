import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/layout';
import { MenuRow } from '@/components/ui/menu-row';
import { Sheet } from '@/components/ui/sheet';
import { Touchable } from '@/components/ui/touchable';
import { FOOD_ILLUSTRATIONS } from '@/constants/food-illustrations';
import { RADIUS } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

import { FoodIllustration } from './food-illustration';

const ILLUSTRATION_KEYS = [null, ...Object.keys(FOOD_ILLUSTRATIONS)];

interface IllustrationPickerProps {
  value: string | null;
  onChange: (illustrationKey: string | null) => void;
}

export function IllustrationPicker({ value, onChange }: IllustrationPickerProps) {
  const { t } = useTranslation('dictionary');
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectIllustration(illustrationKey: string | null): void {
    onChange(illustrationKey);
    setIsSheetVisible(false);
  }

  return (
    <>
      <MenuRow
        label={t('form.illustration')}
        leading={<FoodIllustration illustrationKey={value} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('form.illustration')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <Row wrap gap="xs" justify="center">
          {ILLUSTRATION_KEYS.map((illustrationKey) => (
            <Touchable
              key={illustrationKey}
              role="radio"
              aria-checked={illustrationKey === value}
              aria-label={illustrationKey?.replaceAll('-', ' ') ?? t('form.noIllustration')}
              onPress={() => selectIllustration(illustrationKey)}
              style={[styles.option, illustrationKey === value && styles.selected]}
            >
              <FoodIllustration illustrationKey={illustrationKey} size={48} />
            </Touchable>
          ))}
        </Row>
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  option: { borderWidth: 2, borderRadius: RADIUS.full, borderColor: colors.background },
  selected: { borderColor: colors.primary },
}));
