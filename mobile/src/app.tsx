import { useEffect, useState } from 'react';

import type { Dependencies } from '@/lib/dependencies';
import { initializeApp } from '@/lib/initialize-app';
import { startLiveUpdates } from '@/lib/live-updates/start-live-updates';
import { NavigationRoot } from '@/navigation/navigation-root';

export function App({ dependencies }: { dependencies: Dependencies }) {
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    // A storage failure must not keep the user on the splash screen.
    void initializeApp(dependencies).finally(() => setIsInitialized(true));
  }, [dependencies]);

  useEffect(() => startLiveUpdates(dependencies.apiUrl), [dependencies]);

  return isInitialized ? <NavigationRoot /> : null;
}
