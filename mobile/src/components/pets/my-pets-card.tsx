import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/ui/illustration';
import { MenuRow } from '@/components/ui/menu-row';
import { QueryContent } from '@/components/ui/query-content';
import { SectionCard } from '@/components/ui/section-card';
import { SkeletonRow } from '@/components/ui/skeleton';
import { TextLink } from '@/components/ui/text-link';
import { SPECIES_ILLUSTRATIONS } from '@/constants/species';
import { runWriteAction } from '@/lib/auth/write-action';
import { usePets } from '@/lib/pets/use-pets';

import { PetRow } from './pet-row';

export function MyPetsCard() {
  const { t } = useTranslation(['pets', 'common']);
  const navigation = useNavigation();
  const petsQuery = usePets();

  function addPet(): void {
    void runWriteAction(() => navigation.navigate('PetForm'));
  }

  return (
    <SectionCard
      title={t('myPets')}
      action={<TextLink icon={Plus} label={t('common:actions.add')} onPress={addPet} />}
    >
      <QueryContent query={petsQuery} skeleton={<SkeletonRow paddingHorizontal="none" />} isCompact>
        {(pets) =>
          pets.length === 0 ? (
            <MenuRow
              leading={<Illustration source={SPECIES_ILLUSTRATIONS.dog} size={48} />}
              label={t('empty.title')}
              description={t('empty.message')}
              onPress={addPet}
            />
          ) : (
            pets.map((pet) => (
              <PetRow
                key={pet.id}
                pet={pet}
                onPress={() => navigation.navigate('PetForm', { petId: pet.id })}
              />
            ))
          )
        }
      </QueryContent>
    </SectionCard>
  );
}
