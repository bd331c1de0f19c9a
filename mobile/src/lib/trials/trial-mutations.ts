import {
  createTrialApplication,
  createTrialEvent,
  deleteTrialEvent,
  drawTrialWinners,
  extendTrialDueDate,
  publishTrialEvent,
  saveDeliveryAddress,
  updateTrialEvent,
  withdrawTrialApplication,
} from '@/lib/api/generated/sdk.gen';
import type {
  DeliveryAddressFields,
  DueDateExtension,
  ModeratorTrialEvent,
  TrialApplicationFields,
  TrialEventFields,
} from '@/lib/api/generated/types.gen';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

import { TRIAL_OPERATIONS } from './trial-cache';

export function useCreateTrialApplication(eventId: string) {
  return useWriteMutation({
    sendRequest: (body: TrialApplicationFields, headers) =>
      createTrialApplication({ path: { id: eventId }, body, headers }),
    invalidates: TRIAL_OPERATIONS,
  });
}

export function useWithdrawTrialApplication() {
  return useWriteMutation({
    sendRequest: (eventId: string) => withdrawTrialApplication({ path: { id: eventId } }),
    invalidates: TRIAL_OPERATIONS,
  });
}

export function useSaveDeliveryAddress(applicationId: string) {
  return useWriteMutation({
    sendRequest: (body: DeliveryAddressFields) =>
      saveDeliveryAddress({ path: { id: applicationId }, body }),
    invalidates: TRIAL_OPERATIONS,
  });
}

/** Updates `event` from its version, or creates a draft. */
export function useSaveTrialEvent(event: ModeratorTrialEvent | undefined) {
  return useWriteMutation({
    sendRequest: (body: TrialEventFields, headers) =>
      event
        ? updateTrialEvent({ path: { id: event.id }, body: { ...body, version: event.version } })
        : createTrialEvent({ body, headers }),
    invalidates: TRIAL_OPERATIONS,
  });
}

export function usePublishTrialEvent() {
  return useWriteMutation({
    sendRequest: ({ id, version }: ModeratorTrialEvent) =>
      publishTrialEvent({ path: { id }, body: { version } }),
    invalidates: TRIAL_OPERATIONS,
  });
}

export function useDeleteTrialEvent() {
  return useWriteMutation({
    sendRequest: (eventId: string) => deleteTrialEvent({ path: { id: eventId } }),
    invalidates: TRIAL_OPERATIONS,
  });
}

export function useDrawTrialWinners() {
  return useWriteMutation({
    sendRequest: (eventId: string) => drawTrialWinners({ path: { id: eventId } }),
    invalidates: TRIAL_OPERATIONS,
  });
}

export function useExtendTrialDueDate(applicationId: string) {
  return useWriteMutation({
    sendRequest: (body: DueDateExtension) =>
      extendTrialDueDate({ path: { id: applicationId }, body }),
    invalidates: TRIAL_OPERATIONS,
  });
}
