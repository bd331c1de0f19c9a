import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { monitorConnectivity } from './connectivity';

function emitNetworkState(isInternetReachable: boolean): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected: true, isInternetReachable } as NetInfoState);
}

async function completeProbe(status: number): Promise<void> {
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  await configuration?.reachabilityTest?.(new Response(null, { status }));
}

beforeEach(() => monitorConnectivity('http://127.0.0.1'));

it('goes offline when the network is reported unreachable', () => {
  emitNetworkState(false);

  expect(onlineManager.isOnline()).toBe(false);
});

it('stays offline after a failed probe when Android reports internet access', async () => {
  await completeProbe(502);
  emitNetworkState(true);

  expect(onlineManager.isOnline()).toBe(false);
});

it('goes online after a successful probe when Android reports no internet access', async () => {
  emitNetworkState(false);
  await completeProbe(200);

  expect(onlineManager.isOnline()).toBe(true);
});

it('probes again when the app returns to the foreground', () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
