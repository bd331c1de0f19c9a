import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { PetDetail } from '@/lib/api/generated/types.gen';
import { resetStoreOnSignOut } from '@/lib/auth/session-store';

import { usePets } from './use-pets';

interface SelectedPetState {
  petId: string | null;
}

const useSelectedPetStore = create<SelectedPetState>()(
  persist((): SelectedPetState => ({ petId: null }), {
    name: 'selected-pet',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
resetStoreOnSignOut(useSelectedPetStore);

export function selectPet(petId: string): void {
  useSelectedPetStore.setState({ petId });
}

/** The pet chosen last, or else the first. Undefined for a guest and for a member with no pet. */
export function useSelectedPet(): PetDetail | undefined {
  const { data: pets } = usePets();
  const petId = useSelectedPetStore((state) => state.petId);
  return pets?.find((pet) => pet.id === petId) ?? pets?.[0];
}
