import type { PetDetail, ProductSummary } from '@/lib/api/generated/types.gen';
import { usePets } from '@/lib/pets/use-pets';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import { isMadeForSpecies } from '@/lib/products/pet-fit';

interface EligiblePets {
  pets: PetDetail[];
  /** The selected pet if it is eligible, or else the first eligible one. */
  defaultPet: PetDetail | undefined;
}

/** The member's pets of the product's species. */
export function useEligiblePets(product: ProductSummary): EligiblePets {
  const { data: allPets = [] } = usePets();
  const selectedPet = useSelectedPet();
  const pets = allPets.filter((pet) => isMadeForSpecies(product, pet.species));
  return { pets, defaultPet: pets.find((pet) => pet.id === selectedPet?.id) ?? pets[0] };
}
