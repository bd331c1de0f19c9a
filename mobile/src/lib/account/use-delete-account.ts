import { deleteAccount } from '@/lib/api/generated/sdk.gen';
import type { DeleteAccountData } from '@/lib/api/generated/types.gen';
import { endSession } from '@/lib/auth/session';
import { queryClient } from '@/lib/query/query-client';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

// The server deletes content in a job that runs every 2 seconds, so Home first reloads with it.
const CONTENT_REFETCH_DELAY_MS = 5000;

export function useDeleteAccount() {
  return useWriteMutation({
    sendRequest: (query: DeleteAccountData['query']) => deleteAccount({ query }),
    onSuccess: async (_response, query) => {
      await endSession();
      if (query?.deleteContent) {
        setTimeout(() => void queryClient.invalidateQueries(), CONTENT_REFETCH_DELAY_MS);
      }
    },
  });
}
