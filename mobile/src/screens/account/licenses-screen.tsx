import { FlashList } from '@shopify/flash-list';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { MenuRow } from '@/components/ui/menu-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import licenses from '@/constants/licenses.json';
import { GUTTER } from '@/constants/spacing';
import { showRequestError } from '@/lib/api/errors';

type License = (typeof licenses)[number];

export function LicensesScreen() {
  const { t } = useTranslation('account');
  const [selectedLicense, setSelectedLicense] = useState<License>();

  function renderLicense({ item }: { item: License }) {
    const rowProps = { label: item.name, description: item.license };
    if (item.text) return <MenuRow {...rowProps} onPress={() => setSelectedLicense(item)} />;
    return (
      <MenuRow
        {...rowProps}
        hasChevron={false}
        trailing={<Icon icon={ExternalLink} size={18} color="textTertiary" />}
        onPress={() => openURL(item.url).catch(showRequestError)}
      />
    );
  }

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
        renderItem={renderLicense}
      />
      <Sheet
        title={selectedLicense?.name ?? ''}
        isVisible={selectedLicense !== undefined}
        onClose={() => setSelectedLicense(undefined)}
      >
        <Text variant="hint" color="textSecondary">
          {selectedLicense?.text}
        </Text>
      </Sheet>
    </Screen>
  );
}
