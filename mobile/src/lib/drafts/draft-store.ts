import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useSessionStore } from '@/lib/auth/session-store';

interface Draft {
  values: object;
  /** The server data from which the form started, if changes are measured against it. */
  originalFields?: object;
  idempotencyKey: string;
}

type DraftsByKey = Record<string, Draft | undefined>;

interface DraftState {
  draftsByOwnerId: Record<string, DraftsByKey | undefined>;
}

export const useDraftStore = create<DraftState>()(
  persist(() => ({ draftsByOwnerId: {} }), {
    name: 'drafts',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function getOwnerDrafts(): DraftsByKey | undefined {
  const { ownerId } = useSessionStore.getState();
  return ownerId === null ? undefined : useDraftStore.getState().draftsByOwnerId[ownerId];
}

function setOwnerDrafts(drafts: DraftsByKey | undefined): void {
  const { ownerId } = useSessionStore.getState();
  if (ownerId === null) return;
  useDraftStore.setState(({ draftsByOwnerId }) => ({
    draftsByOwnerId: { ...draftsByOwnerId, [ownerId]: drafts },
  }));
}

function setDraft(draftKey: string, draft: Draft | undefined): void {
  setOwnerDrafts({ ...getOwnerDrafts(), [draftKey]: draft });
}

export function getDraft(draftKey: string): Draft | undefined {
  return getOwnerDrafts()?.[draftKey];
}

export function saveDraft(draftKey: string, values: object, originalFields?: object): void {
  const idempotencyKey = getDraft(draftKey)?.idempotencyKey ?? randomUUID();
  setDraft(draftKey, { values, originalFields, idempotencyKey });
}

export function renewIdempotencyKey(draftKey: string): void {
  const draft = getDraft(draftKey);
  if (draft) setDraft(draftKey, { ...draft, idempotencyKey: randomUUID() });
}

export function deleteDraft(draftKey: string): void {
  setDraft(draftKey, undefined);
}

export function deleteOwnerDrafts(): void {
  setOwnerDrafts(undefined);
}
