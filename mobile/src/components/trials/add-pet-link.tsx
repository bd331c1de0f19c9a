import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/ui/text-link';
import type { ProductSpecies } from '@/lib/api/generated/types.gen';
import { useOpenPetForm } from '@/lib/pets/use-open-pet-form';

export function AddPetLink({ species }: { species: ProductSpecies }) {
  const { t } = useTranslation('trials');
  const openPetForm = useOpenPetForm(species === 'both' ? undefined : { species });
  return <TextLink icon={Plus} label={t(`apply.addPet.${species}`)} onPress={openPetForm} />;
}
