import { onlineManager } from '@tanstack/react-query';

import { showErrorToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';

import { useSessionStore } from './session-store';
import { requestSignIn } from './sign-in-prompt';

/** The guard of every write: refuses with a message offline, and signs a guest in first. */
export async function runWriteAction(action: () => unknown): Promise<void> {
  if (!onlineManager.isOnline()) {
    showErrorToast(i18n.t('errors:offlineWrite'));
    return;
  }
  if (useSessionStore.getState().token || (await requestSignIn())) await action();
}
