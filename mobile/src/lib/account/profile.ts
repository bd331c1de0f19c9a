import { z } from 'zod';

import { getAccountQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { updateAccount } from '@/lib/api/generated/sdk.gen';
import { buildTextSchema } from '@/lib/forms/field-schemas';
import { uploadPhoto } from '@/lib/media/upload-photos';
import { queryClient } from '@/lib/query/query-client';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

const MIN_NICKNAME_LENGTH = 2;
export const MAX_NICKNAME_LENGTH = 12;

export const profileFormSchema = z.object({
  photoUrl: z.string().nullable(),
  nickname: buildTextSchema(MIN_NICKNAME_LENGTH, MAX_NICKNAME_LENGTH),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export function useUpdateProfile() {
  return useWriteMutation({
    sendRequest: async ({ nickname, photoUrl }: ProfileFormValues) =>
      updateAccount({ body: { nickname, photoUrl: photoUrl && (await uploadPhoto(photoUrl)) } }),
    onSuccess: (account) => {
      queryClient.setQueryData(getAccountQueryKey(), account);
      // The nickname and photo appear on every review, post and comment of the member.
      void queryClient.invalidateQueries();
    },
  });
}
