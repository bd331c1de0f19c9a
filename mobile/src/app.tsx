import { useEffect, useState } from 'react';

import type { Dependencies } from '@/lib/dependencies';
import { initializeApp } from '@/lib/initialize-app';
import { startLiveUpdates } from '@/lib/live-updates/start-live-updates';
import { NavigationRoot } from '@/navigation/navigation-root';

// Android mounts the app again in the same runtime when it recreates the activity.
let initialization: Promise<void> | undefined;

export function App({ dependencies }: { dependencies: Dependencies }) {
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    initialization ??= initializeApp(dependencies);
    // A storage failure must not keep the user on the splash screen.
    void initialization.finally(() => setIsInitialized(true));
  }, [dependencies]);

  useEffect(() => startLiveUpdates(dependencies.apiUrl), [dependencies]);

  return isInitialized ? <NavigationRoot /> : null;
}
