import { deleteAccount } from '@/lib/api/generated/sdk.gen';
import type { DeleteAccountData } from '@/lib/api/generated/types.gen';
import { endSession } from '@/lib/auth/session';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

export function useDeleteAccount() {
  return useWriteMutation({
    sendRequest: (query: DeleteAccountData['query']) => deleteAccount({ query }),
    onSuccess: endSession,
  });
}
