import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';

import { listRecommendationsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { PetDetail, ProductCategory, Segment, Species } from '@/lib/api/generated/types.gen';
import { usePets } from '@/lib/pets/use-pets';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import { PERSIST_PRIVATE } from '@/lib/query/persistence';

const useSpeciesStore = create<{ species: Species }>(() => ({ species: 'dog' }));

export function selectSpecies(species: Species): void {
  useSpeciesStore.setState({ species });
}

/** The selected pet and its species. Without a pet, the species that the user chose. */
export function useRecommendationTarget(): { pet: PetDetail | undefined; species: Species } {
  const pet = useSelectedPet();
  const selectedSpecies = useSpeciesStore((state) => state.species);
  return { pet, species: pet?.species ?? selectedSpecies };
}

/** Without `segment`, the server ranks by breed if it can, and otherwise by age group. */
export function useRecommendations(segment?: Segment, category?: ProductCategory) {
  const { pet, species } = useRecommendationTarget();
  const petsQuery = usePets();
  // Only the first attempt is awaited: enabling this query again would repeat a failed request.
  const arePetsLoading = petsQuery.isLoading && !petsQuery.isFetched;
  const query = pet ? { petId: pet.id, segment, category } : { species, category };
  return useQuery({
    ...listRecommendationsOptions({ query }),
    // Home's ranking is kept, so that Home has content on its first frame and offline.
    ...(!segment && PERSIST_PRIVATE),
    enabled: !arePetsLoading,
  });
}
