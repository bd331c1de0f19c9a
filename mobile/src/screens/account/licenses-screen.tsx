import { FlashList } from '@shopify/flash-list';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { MenuRow } from '@/components/ui/menu-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import licenses from '@/constants/licenses.json';
import { GUTTER } from '@/constants/spacing';
import { showRequestError } from '@/lib/api/errors';

export function LicensesScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen header={<StackHeader title={t('licenses.title')} />}>
      <FlashList
        data={licenses}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingHorizontal: GUTTER }}
        ListHeaderComponent={
          <Column paddingVertical="lg">
            <Notice message={t('licenses.message')} />
          </Column>
        }
        renderItem={({ item: { name, license, url } }) => (
          <MenuRow
            label={name}
            description={license}
            hasChevron={false}
            trailing={<Icon icon={ExternalLink} size={18} color="textTertiary" />}
            onPress={() => openURL(url).catch(showRequestError)}
          />
        )}
      />
    </Screen>
  );
}
