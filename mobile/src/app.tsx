import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { startRevocationRetries } from '@/lib/auth/token-revocation';
import type { Dependencies } from '@/lib/dependencies';
import { initializeApp } from '@/lib/initialize-app';
import { startLiveUpdates } from '@/lib/live-updates/start-live-updates';
import { recoverInterruptedPick } from '@/lib/media/interrupted-pick';
import { NavigationRoot } from '@/navigation/navigation-root';

// Android mounts the app again in the same runtime when it recreates the activity.
let initialization: Promise<void> | undefined;

export function App({ dependencies }: { dependencies: Dependencies }) {
  const [isInitialized, setIsInitialized] = useState(false);
  const [initialState, setInitialState] = useState<InitialState>();

  useEffect(() => {
    initialization ??= initializeApp(dependencies);
    // A storage failure must not keep the user on the splash screen.
    void initialization
      .then(recoverInterruptedPick)
      .then(setInitialState)
      .finally(() => setIsInitialized(true));
  }, [dependencies]);

  useEffect(() => startLiveUpdates(dependencies.apiUrl), [dependencies]);
  useEffect(startRevocationRetries, []);

  return isInitialized ? <NavigationRoot initialState={initialState} /> : null;
}
