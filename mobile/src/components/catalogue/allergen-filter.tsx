import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { PetSwitcher } from '@/components/products/pet-switcher';
import { Checkbox } from '@/components/ui/checkbox';
import { MenuRow } from '@/components/ui/menu-row';
import { useOpenPetForm } from '@/lib/pets/use-open-pet-form';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import { formatAllergenList } from '@/lib/products/product-labels';

interface AllergenFilterProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The option to leave out what the selected pet avoids, or the step that makes it available. */
export function AllergenFilter({ value, onChange }: AllergenFilterProps) {
  const { t } = useTranslation('products');
  const pet = useSelectedPet();
  const openPetForm = useOpenPetForm({ petId: pet?.id });

  return (
    <>
      <PetSwitcher />
      {pet && pet.avoidedAllergens.length > 0 ? (
        <Checkbox
          label={t('filters.hideAvoided', { petName: pet.name })}
          description={t('filters.hideAvoidedDescription', {
            allergens: formatAllergenList(pet.avoidedAllergens, 'or'),
          })}
          value={value}
          onChange={onChange}
        />
      ) : (
        <MenuRow
          icon={Plus}
          label={pet ? t('filters.addAvoided', { petName: pet.name }) : t('filters.addPet')}
          description={t('filters.addAvoidedDescription')}
          onPress={openPetForm}
        />
      )}
    </>
  );
}
