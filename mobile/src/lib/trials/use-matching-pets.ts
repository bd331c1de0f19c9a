import type { PetDetail, ProductSummary } from '@/lib/api/generated/types.gen';
import { usePets } from '@/lib/pets/use-pets';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';

/** The member's pets of the product's species. `defaultPet` prefers the selected pet. */
export function useMatchingPets({ species }: ProductSummary): {
  pets: PetDetail[];
  defaultPet: PetDetail | undefined;
} {
  const { data: allPets = [] } = usePets();
  const selectedPet = useSelectedPet();
  const pets = allPets.filter((pet) => species === 'both' || pet.species === species);
  return { pets, defaultPet: pets.find((pet) => pet.id === selectedPet?.id) ?? pets[0] };
}
