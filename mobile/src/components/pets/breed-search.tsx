import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/search-field';
import { SheetQueryList } from '@/components/ui/sheet-query-list';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { TouchableRow } from '@/components/ui/touchable-row';
import { GUTTER } from '@/constants/spacing';
import type { BreedDetail, Species } from '@/lib/api/generated/types.gen';
import { useBreedSearch } from '@/lib/pets/use-breed-search';

interface BreedSearchProps {
  species: Species;
  selectedBreedId: string;
  onSelect: (breed: BreedDetail) => void;
}

export function BreedSearch({ species, selectedBreedId, onSelect }: BreedSearchProps) {
  const { t } = useTranslation('pets');
  const [searchText, setSearchText] = useState('');
  const breedsQuery = useBreedSearch(species, searchText);
  const renderBreed = useCallback(
    ({ item: breed }: { item: BreedDetail }) => (
      <TouchableRow
        role="radio"
        aria-checked={breed.id === selectedBreedId}
        onPress={() => onSelect(breed)}
        style={{ paddingHorizontal: GUTTER }}
      >
        <Text fill>{breed.name}</Text>
        {breed.id === selectedBreedId && <Icon icon={Check} color="primary" />}
      </TouchableRow>
    ),
    [onSelect, selectedBreedId],
  );
  return (
    <>
      <Column paddingHorizontal="lg" paddingVertical="sm">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('breeds.search')}
        />
      </Column>
      <SheetQueryList
        query={breedsQuery}
        skeleton={
          <Column padding="lg">
            <Skeleton width="50%" />
          </Column>
        }
        emptyState={
          <EmptyState
            isCompact
            icon={SearchX}
            title={t('breeds.emptyTitle')}
            message={t('breeds.emptyMessage')}
          />
        }
        renderItem={renderBreed}
      />
    </>
  );
}
