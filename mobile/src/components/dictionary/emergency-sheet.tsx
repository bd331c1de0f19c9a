import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { MenuRow } from '@/components/ui/menu-row';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { type Helpline, listHelplines } from '@/lib/dictionary/helplines';
import { showErrorToast } from '@/lib/feedback/toast';

export function EmergencySheet(sheetProps: SheetControlProps) {
  const { t } = useTranslation('dictionary');

  function callHelpline({ telephoneUrl, phoneNumber }: Helpline): void {
    Linking.openURL(telephoneUrl).catch(() =>
      showErrorToast(t('emergency.callFailed', { phoneNumber })),
    );
  }

  return (
    <Sheet {...sheetProps} title={t('emergency.title')}>
      <Notice tone="danger" title={t('emergency.vetTitle')} message={t('emergency.vetMessage')} />
      <View>
        {listHelplines().map((helpline) => (
          <MenuRow
            key={helpline.name}
            leading={<IconCircle icon={Phone} tone="danger" size={44} />}
            label={helpline.name}
            description={t('emergency.helplineDetail', {
              phoneNumber: helpline.phoneNumber,
              region: t(`emergency.regions.${helpline.regionCode}`),
            })}
            onPress={() => callHelpline(helpline)}
          />
        ))}
      </View>
      <Text variant="hint" color="textSecondary">
        {t('emergency.preparation')} {t('emergency.fees')}
      </Text>
    </Sheet>
  );
}
