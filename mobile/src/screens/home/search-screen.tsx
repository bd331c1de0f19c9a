import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SearchExamples } from '@/components/home/search-examples';
import { SearchResults } from '@/components/home/search-results';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import type { ScreenProps } from '@/constants/routes';
import { GUTTER, SPACING } from '@/constants/spacing';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { recordSearch } from '@/lib/products/recent-searches-store';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const { t } = useTranslation(['home', 'ui']);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const header = (
    <Row paddingVertical="xs" style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('ui:back')} onPress={navigation.goBack} />
      <Column fill>
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={() => recordSearch(searchText)}
          placeholder={t('search.placeholder')}
        />
      </Column>
    </Row>
  );
  return (
    <Screen header={header}>
      {query === '' ? <SearchExamples onSelect={setSearchText} /> : <SearchResults query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingLeft: SPACING.xs, paddingRight: GUTTER } });
