import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { RootStackParamList, ScreenProps } from '@/constants/routes';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export interface ScreenDefinition {
  name: keyof RootStackParamList;
  /** The deep link. Parameters that it does not name are read from the query string. */
  path: string;
  element: ReactElement;
}

export function defineScreen<Name extends keyof RootStackParamList>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  path: string,
): ScreenDefinition {
  return { name, path, element: <Stack.Screen key={name} name={name} component={component} /> };
}
