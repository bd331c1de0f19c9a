import '@testing-library/react-native/dont-cleanup-after-each';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync } from '@testing-library/react-native';

import { client } from '@/lib/api/generated/client.gen';
import { endSession } from '@/lib/auth/session';
import { setDependencies } from '@/lib/dependencies';
import { resolveConfirmation } from '@/lib/feedback/confirmation';
import { queryClient } from '@/lib/query/query-client';

import { mockAdapter, resetMockApi } from './mock-api';
import { testDependencies } from './test-dependencies';

client.setConfig({ adapter: mockAdapter });
// Query notifications arrive from a timer, which can fire between a test's awaited steps.
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  setDependencies(testDependencies);
  await endSession();
  queryClient.clear();
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  resolveConfirmation(false);
  resetMockApi();
  jest.clearAllMocks();
});

// The automatic cleanup first yields to the event loop, where libraries' timers set
// state outside `act`.
afterEach(cleanupAsync);
