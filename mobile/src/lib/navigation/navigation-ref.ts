import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList, TabRootName } from '@/constants/routes';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Switches from any screen to the first screen of a tab. */
export function openTab<Name extends TabRootName>(
  rootName: Name,
  params?: RootStackParamList[Name],
): void {
  const tabParams = { screen: `${rootName}Tab`, params: { screen: rootName, params, pop: true } };
  navigationRef.dispatch(CommonActions.navigate('Tabs', tabParams, { pop: true }));
}
