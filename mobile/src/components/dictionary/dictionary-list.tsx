import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import Apple from 'lucide-react-native/icons/apple';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import type { DictionaryEntryDetail, FoodVerdict } from '@/lib/api/generated/types.gen';
import { useDictionary } from '@/lib/dictionary/use-dictionary';
import { getStrictestVerdict } from '@/lib/dictionary/verdicts';

import { DictionaryEntryRow } from './dictionary-entry-row';
import { ListHeading } from './list-heading';

type SectionName = 'featured' | 'alphabetical';
type ListItem = { id: SectionName } | { id: string; entry: DictionaryEntryDetail };

function buildSection(name: SectionName, entries: DictionaryEntryDetail[]): ListItem[] {
  if (entries.length === 0) return [];
  return [{ id: name }, ...entries.map((entry) => ({ id: `${name}-${entry.id}`, entry }))];
}

function buildListItems(
  entries: DictionaryEntryDetail[],
  verdict: FoodVerdict | 'all',
): ListItem[] {
  if (verdict === 'all') {
    const featuredEntries = entries.filter((entry) => entry.featured);
    return [...buildSection('featured', featuredEntries), ...buildSection('alphabetical', entries)];
  }
  // By the stricter verdict, so that "Safe" lists only what is safe for both species.
  return entries
    .filter((entry) => getStrictestVerdict(entry) === verdict)
    .map((entry) => ({ id: entry.id, entry }));
}

export function DictionaryList({ verdict }: { verdict: FoodVerdict | 'all' }) {
  const { t } = useTranslation('dictionary');
  const query = useDictionary((entries) => ({ items: buildListItems(entries, verdict) }));
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  return (
    <QueryList
      ref={listRef}
      query={query}
      getItemType={(item) => ('entry' in item ? 'entry' : 'heading')}
      renderItem={({ item }) =>
        'entry' in item ? (
          <DictionaryEntryRow entry={item.entry} />
        ) : (
          <ListHeading title={t(`list.${item.id}`)} />
        )
      }
      emptyState={
        <EmptyState icon={Apple} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      }
    />
  );
}
