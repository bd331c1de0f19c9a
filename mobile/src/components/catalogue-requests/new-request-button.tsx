import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { FloatingButton } from '@/components/ui/floating-button';
import { zCatalogueRequestType } from '@/lib/api/generated/zod.gen';
import { runWriteAction } from '@/lib/auth/write-action';

import { REQUEST_TYPE_ICONS } from './request-type-icons';

export function NewRequestButton() {
  const { t } = useTranslation('catalogue-requests');
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <FloatingButton
        icon={Plus}
        label={t('list.add')}
        onPress={() => runWriteAction(() => setIsSheetVisible(true))}
      />
      <ActionSheet
        title={t('list.add')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={zCatalogueRequestType.options.map((type) => ({
          icon: REQUEST_TYPE_ICONS[type],
          label: t(`types.${type}.action`),
          description: t(`types.${type}.description`),
          onPress: () => navigation.navigate('CatalogueRequestForm', { type }),
        }))}
      />
    </>
  );
}
