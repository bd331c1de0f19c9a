import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { setWeightUnit, useWeightUnit, WEIGHT_UNITS } from '@/lib/pets/weight';
import { type ThemePreference, useThemeStore } from '@/lib/theme/theme-store';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function PreferencesCard() {
  const { t } = useTranslation('account');
  const { themePreference, setThemePreference } = useThemeStore();
  const weightUnit = useWeightUnit();
  return (
    <Card gap="lg">
      <Column gap="sm">
        <SectionHeader variant="body" title={t('settings.theme')} />
        <SegmentedControl
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={themePreference}
          onChange={setThemePreference}
        />
      </Column>
      <Column gap="sm">
        <SectionHeader variant="body" title={t('settings.weightUnit')} />
        <SegmentedControl
          options={WEIGHT_UNITS.map((value) => ({ value, label: t(`weightUnits.${value}`) }))}
          value={weightUnit}
          onChange={setWeightUnit}
        />
      </Column>
    </Card>
  );
}
