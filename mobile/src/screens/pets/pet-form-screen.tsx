import PawPrint from 'lucide-react-native/icons/paw-print';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { PetForm } from '@/components/pets/pet-form';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { StackHeader } from '@/components/ui/header';
import { NotFoundState } from '@/components/ui/not-found-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import type { PetDetail } from '@/lib/api/generated/types.gen';
import { zSpecies } from '@/lib/api/generated/zod.gen';
import { usePets } from '@/lib/pets/use-pets';

export function PetFormScreen({ route, navigation }: ScreenProps<'PetForm'>) {
  const { t } = useTranslation('pets');
  const petId = route.params?.petId;
  // A deep link can carry any text.
  const species = zSpecies.safeParse(route.params?.species).data;
  const petsQuery = usePets();
  return (
    <Screen
      header={<StackHeader leading="close" title={t(petId ? 'form.editTitle' : 'form.addTitle')} />}
    >
      {petId ? (
        <MemberGate>
          <QueryContent query={petsQuery} skeleton={<FormSkeleton hasAvatar />}>
            {(pets) => (
              <PetEditor pet={pets.find(({ id }) => id === petId)} onSaved={navigation.goBack} />
            )}
          </QueryContent>
        </MemberGate>
      ) : (
        <PetForm defaultSpecies={species} onSaved={navigation.goBack} />
      )}
    </Screen>
  );
}

function PetEditor({ pet, onSaved }: { pet: PetDetail | undefined; onSaved: () => void }) {
  const { t } = useTranslation('pets');
  // The form stays mounted after a deletion removes its pet from the list, so that it can close.
  const [initialPet] = useState(pet);
  const editedPet = pet ?? initialPet;
  return editedPet ? (
    <PetForm pet={editedPet} onSaved={onSaved} />
  ) : (
    <NotFoundState icon={PawPrint} title={t('notFound.title')} message={t('notFound.message')} />
  );
}
