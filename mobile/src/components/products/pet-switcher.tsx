import { PetChips } from '@/components/pets/pet-chips';
import { usePets } from '@/lib/pets/use-pets';
import { selectPet, useSelectedPet } from '@/lib/pets/use-selected-pet';

/** Chooses the pet that products are checked for. It is hidden with fewer than two pets. */
export function PetSwitcher() {
  const { data: pets = [] } = usePets();
  const selectedPet = useSelectedPet();
  if (pets.length < 2) return null;
  return <PetChips wrap pets={pets} value={selectedPet?.id} onChange={selectPet} />;
}
