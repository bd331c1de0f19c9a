import { useQuery } from '@tanstack/react-query';

import { listBreedsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { BreedDetail, Species } from '@/lib/api/generated/types.gen';
import { foldText } from '@/lib/text/fold-text';

function foldBreedName(name: string): string {
  return foldText(name).replace(/\./g, '');
}

function isNonPedigree({ name }: BreedDetail): boolean {
  return /^(Mixed|Domestic)\b/.test(name);
}

/** The breeds whose name contains every word of `searchText`, with the commonest choices first. */
export function useBreedSearch(species: Species, searchText: string) {
  const words = foldBreedName(searchText).split(/\s+/);
  return useQuery({
    ...listBreedsOptions({ query: { species } }),
    staleTime: Infinity,
    select: ({ items }) => ({
      items: items
        .filter(({ name }) => words.every((word) => foldBreedName(name).includes(word)))
        .sort((first, second) => Number(isNonPedigree(second)) - Number(isNonPedigree(first))),
    }),
  });
}
