import { Avatar } from '@/components/ui/avatar';
import { SPECIES_ILLUSTRATIONS } from '@/constants/species';
import type { PetDetail } from '@/lib/api/generated/types.gen';

interface PetAvatarProps {
  pet: Pick<PetDetail, 'name' | 'species' | 'photoUrl'>;
  size?: number;
}

export function PetAvatar({ pet, size }: PetAvatarProps) {
  return (
    <Avatar
      name={pet.name}
      photoUrl={pet.photoUrl}
      illustration={SPECIES_ILLUSTRATIONS[pet.species]}
      size={size}
    />
  );
}
