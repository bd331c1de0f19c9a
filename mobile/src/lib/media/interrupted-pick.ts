import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InitialState, Route } from '@react-navigation/native';

import { getDependencies, type PhotoSource } from '@/lib/dependencies';

import { setPendingPick } from './pending-pick';

// Android can destroy the app while the camera or the library covers it. The form's route is
// stored for that time, so that the next start can hand the photos to the same form.
const ROUTE_STORAGE_KEY = 'photo-pick-route';

const recoveredUrisByRouteKey = new Map<string, string[]>();

export async function pickPhotosForRoute(
  { key, name, params }: Route<string>,
  source: PhotoSource,
  maxCount: number,
): Promise<string[]> {
  await AsyncStorage.setItem(ROUTE_STORAGE_KEY, JSON.stringify({ key, name, params }));
  try {
    return await getDependencies().photoPicker.pickPhotos(source, maxCount);
  } finally {
    await AsyncStorage.removeItem(ROUTE_STORAGE_KEY);
  }
}

/** Resolves to a navigation state that reopens the form, if an interrupted pick left photos. */
export async function recoverInterruptedPick(): Promise<InitialState | undefined> {
  // If the runtime survived, the interrupted pick never settles and would block every submit.
  setPendingPick(undefined);
  const routeJson = await AsyncStorage.getItem(ROUTE_STORAGE_KEY);
  if (!routeJson) return undefined;
  await AsyncStorage.removeItem(ROUTE_STORAGE_KEY);
  const route: Route<string> = JSON.parse(routeJson);
  const uris = await getDependencies().photoPicker.recoverPhotos();
  // Sign-in cannot reopen at one of its welcome steps.
  if (uris.length === 0 || route.name === 'SignIn') return undefined;
  recoveredUrisByRouteKey.set(route.key, uris);
  return { routes: [{ name: 'Tabs' }, route] };
}

/** Returns the temporary URIs that were recovered for the route, on the first call only. */
export function takeRecoveredUris(routeKey: string): string[] {
  const uris = recoveredUrisByRouteKey.get(routeKey) ?? [];
  recoveredUrisByRouteKey.delete(routeKey);
  return uris;
}
