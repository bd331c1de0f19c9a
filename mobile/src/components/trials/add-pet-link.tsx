import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/ui/text-link';
import type { ProductSpecies } from '@/lib/api/generated/types.gen';
import { runWriteAction } from '@/lib/auth/write-action';

export function AddPetLink({ species }: { species: ProductSpecies }) {
  const { t } = useTranslation('trials');
  const navigation = useNavigation();
  const params = species === 'both' ? undefined : { species };
  return (
    <TextLink
      icon={Plus}
      label={t(`apply.addPet.${species}`)}
      onPress={() => runWriteAction(() => navigation.navigate('PetForm', params))}
    />
  );
}
