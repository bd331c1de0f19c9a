import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import { listLocalHelplines } from '@/lib/dictionary/helplines';

import { EmergencySheet } from './emergency-sheet';

export function CallCard() {
  const { t } = useTranslation('dictionary');
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const helplineLines = listLocalHelplines().map(({ name, phoneNumber }) =>
    t('emergency.helplineSummary', { name, phoneNumber }),
  );
  return (
    <Card gap="sm" style={{ borderColor: colors.danger }}>
      <Text role="heading" variant="row" weight="bold">
        {t('emergency.cardTitle')}
      </Text>
      <Text variant="label" weight="regular" color="textSecondary">
        {t('emergency.cardMessage')}
      </Text>
      <Button
        variant="danger"
        icon={Phone}
        label={t('emergency.cardAction')}
        onPress={() => setIsSheetVisible(true)}
      />
      {helplineLines.length > 0 && (
        <Text selectable variant="caption" color="textSecondary" align="center">
          {[...helplineLines, t('emergency.fees')].join('\n')}
        </Text>
      )}
      <EmergencySheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Card>
  );
}
