import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '@/test-support/builders';
import { getCurrentRoute, renderScreen } from '@/test-support/render-screen';

import { linking } from './linking';
import { FORM_SCREENS, FULL_SCREENS, TAB_SCREENS } from './screens';

const SCREENS = [...Object.values(TAB_SCREENS).flat(), ...FULL_SCREENS, ...FORM_SCREENS];

/** Sets each path parameter to the first value that its pattern lists, or else to "1". */
function resolveLink(pathPattern: string) {
  const path = pathPattern.replace(/:\w+(?:\((\w+).*?\))?/g, (_, value) => value ?? '1');
  const state = getStateFromPath(path, linking.config);
  return state && findFocusedRoute(state);
}

describe.each(SCREENS)('$name', ({ name, path }) => {
  it('is the target of its deep link', () => {
    expect(resolveLink(path)?.name).toBe(name);
  });

  it('stays open and stops loading when its requests fail', async () => {
    const account = buildAccount({ role: 'moderator' });
    await renderScreen(name, { params: resolveLink(path)?.params, account });

    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
    expect(getCurrentRoute()?.name).toBe(name);
  });
});
