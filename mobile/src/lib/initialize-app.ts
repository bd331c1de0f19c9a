import { configureApiClient } from '@/lib/api/configure-client';
import { restoreSession } from '@/lib/auth/session';
import { useDraftStore } from '@/lib/drafts/draft-store';
import { reportError, sendStoredErrorReports } from '@/lib/error-reports/report-error';
import { deleteUnusedPhotos } from '@/lib/media/local-photos';
import { useUploadStore } from '@/lib/media/upload-store';
import { monitorConnectivity } from '@/lib/network/connectivity';
import { restoreQueryCache } from '@/lib/query/persistence';
import { refetchOnForeground } from '@/lib/query/query-client';

import { type Dependencies, setDependencies } from './dependencies';

/** Restores what the first screen needs from the phone. It never waits for the network. */
export async function initializeApp(dependencies: Dependencies): Promise<void> {
  setDependencies(dependencies);
  configureApiClient(dependencies.apiUrl);
  dependencies.watchUnhandledErrors(reportError);
  void sendStoredErrorReports();
  monitorConnectivity(dependencies.apiUrl);
  refetchOnForeground();
  // The session comes first, because it decides whose cached queries are restored.
  await restoreSession();
  await Promise.all([
    restoreQueryCache(),
    useDraftStore.persist.rehydrate(),
    useUploadStore.persist.rehydrate(),
  ]);
  deleteUnusedPhotos();
}
