import type { InitialState } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';

import type { RootStackParamList } from '@/constants/routes';
import { configureApiClient } from '@/lib/api/configure-client';
import type { Account } from '@/lib/api/generated/types.gen';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { NavigationRoot } from '@/navigation/navigation-root';
import { TAB_SCREENS } from '@/navigation/screens';

import { signInAccount } from './session';
import { testDependencies } from './test-dependencies';

/** The route below the rendered screen. It has few elements and sends no request. */
export const PREVIOUS_ROUTE_NAME = 'PostSearch';

interface RenderOptions<Name extends keyof RootStackParamList> {
  params?: RootStackParamList[Name];
  /** The signed-in member. Without it the user is a guest. */
  account?: Account;
}

function buildInitialState(name: string, params: object | undefined): InitialState {
  const route = { name, params };
  if (!(name in TAB_SCREENS)) return { routes: [{ name: PREVIOUS_ROUTE_NAME }, route] };
  const tabRoute = { name: `${name}Tab`, state: { routes: [route] } };
  return { routes: [{ name: 'Tabs', state: { routes: [tabRoute] } }] };
}

/** Renders the app's real navigator with the screen `name` on top. */
export async function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  { params, account }: RenderOptions<Name> = {},
): Promise<void> {
  configureApiClient(testDependencies.apiUrl);
  if (account) await signInAccount(account);
  render(<NavigationRoot initialState={buildInitialState(name, params)} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}
