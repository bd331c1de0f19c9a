import { ChipGroup, type ChipGroupProps } from '@/components/ui/chip-group';
import type { PetDetail } from '@/lib/api/generated/types.gen';

import { PetAvatar } from './pet-avatar';

interface PetChipsProps extends Omit<ChipGroupProps<string>, 'options'> {
  pets: PetDetail[];
}

/** A single choice among `pets`. The value is a pet id. */
export function PetChips({ pets, ...chipGroupProps }: PetChipsProps) {
  const options = pets.map((pet) => ({
    value: pet.id,
    label: pet.name,
    leading: <PetAvatar pet={pet} size={24} />,
  }));
  return <ChipGroup {...chipGroupProps} options={options} />;
}
