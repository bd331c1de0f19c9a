import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, Fragment, type ReactElement } from 'react';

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
  const element = (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      // A link to the open screen only replaces its params. The key resets the screen's state.
      layout={({ route, children }) => (
        <Fragment key={formatPath(path, route.params)}>{children}</Fragment>
      )}
    />
  );
  return { name, path, element };
}

function formatPath(path: string, params: object = {}): string {
  const valuesByName = new Map(Object.entries(params));
  return path.replace(/:(\w+)/g, (_, parameterName) => valuesByName.get(parameterName));
}
