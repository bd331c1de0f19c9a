import { useQuery } from '@tanstack/react-query';

import { listBreedsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { Species } from '@/lib/api/generated/types.gen';

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase();
}

/** The breeds of `species` whose name contains every word of `searchText`. */
export function useBreedSearch(species: Species, searchText: string) {
  const words = foldText(searchText).split(/\s+/);
  return useQuery({
    ...listBreedsOptions({ query: { species } }),
    staleTime: Infinity,
    select: ({ items }) => ({
      items: items.filter(({ name }) => words.every((word) => foldText(name).includes(word))),
    }),
  });
}
