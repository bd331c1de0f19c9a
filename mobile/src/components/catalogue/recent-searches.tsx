import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Column, Row } from '@/components/ui/layout';
import { TextLink } from '@/components/ui/text-link';
import { GUTTER, SPACING } from '@/constants/spacing';
import { clearRecentSearches, useRecentSearchesStore } from '@/lib/products/recent-searches-store';

export function RecentSearches({ onSelect }: { onSelect: (searchText: string) => void }) {
  const { t } = useTranslation('products');
  const searches = useRecentSearchesStore((state) => state.searches);
  if (searches.length === 0) return null;
  return (
    <Row role="group" aria-label={t('catalogue.recentSearches')} gap="md" style={styles.row}>
      <Column fill>
        <ChipRow>
          {searches.map((search) => (
            <Chip key={search} icon={Clock} label={search} onPress={() => onSelect(search)} />
          ))}
        </ChipRow>
      </Column>
      <TextLink variant="hint" label={t('catalogue.clearRecent')} onPress={clearRecentSearches} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the list's left gutter.
  row: { marginTop: -SPACING.xs, marginLeft: -GUTTER, paddingBottom: SPACING.sm },
});
