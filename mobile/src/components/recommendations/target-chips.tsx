import { useTranslation } from 'react-i18next';

import { PetChips } from '@/components/pets/pet-chips';
import { ChipGroup } from '@/components/ui/chip-group';
import { SPECIES_ILLUSTRATIONS } from '@/constants/species';
import { zSpecies } from '@/lib/api/generated/zod.gen';
import { usePets } from '@/lib/pets/use-pets';
import { selectPet } from '@/lib/pets/use-selected-pet';
import { selectSpecies, useRecommendationTarget } from '@/lib/recommendations/use-recommendations';

/** A choice among the member's pets, or between dogs and cats when there is no pet. */
export function TargetChips() {
  const { t } = useTranslation('products');
  const { data: pets = [] } = usePets();
  const { pet, species } = useRecommendationTarget();
  if (pet) return <PetChips pets={pets} value={pet.id} onChange={selectPet} />;

  const speciesOptions = zSpecies.options.map((value) => ({
    value,
    label: t(`species.${value}`),
    illustration: SPECIES_ILLUSTRATIONS[value],
  }));
  return <ChipGroup options={speciesOptions} value={species} onChange={selectSpecies} />;
}
