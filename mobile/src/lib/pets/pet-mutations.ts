import { listPetsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { createPet, deletePet, updatePet } from '@/lib/api/generated/sdk.gen';
import type { PetDetail, PetFields } from '@/lib/api/generated/types.gen';
import { uploadPhoto } from '@/lib/media/upload-photos';
import { queryClient } from '@/lib/query/query-client';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

import { selectPet } from './use-selected-pet';

function updateCachedPets(updatePets: (pets: PetDetail[]) => PetDetail[]): void {
  queryClient.setQueryData(
    listPetsOptions().queryKey,
    (petList) => petList && { items: updatePets(petList.items) },
  );
  // Warnings, portions, recommendations and trial eligibility all depend on the pets.
  void queryClient.invalidateQueries();
}

/** Updates the pet with `petId`, or creates one and selects it. */
export function useSavePet(petId: string | undefined) {
  return useWriteMutation({
    sendRequest: async (fields: PetFields, headers) => {
      const body = { ...fields, photoUrl: fields.photoUrl && (await uploadPhoto(fields.photoUrl)) };
      return petId ? updatePet({ path: { id: petId }, body }) : createPet({ body, headers });
    },
    onSuccess: (savedPet) => {
      if (!petId) selectPet(savedPet.id);
      updateCachedPets((pets) =>
        pets.some((pet) => pet.id === savedPet.id)
          ? pets.map((pet) => (pet.id === savedPet.id ? savedPet : pet))
          : [...pets, savedPet],
      );
    },
  });
}

export function useDeletePet() {
  return useWriteMutation({
    sendRequest: (petId: string) => deletePet({ path: { id: petId } }),
    onSuccess: (_data, petId) => updateCachedPets((pets) => pets.filter((pet) => pet.id !== petId)),
  });
}
