import { useMutation, useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Text } from '@/components/ui/text';
import { showRequestError } from '@/lib/api/errors';
import { client } from '@/lib/api/generated/client.gen';
import type { SignInResult } from '@/lib/api/generated/types.gen';
import { zSignInResult } from '@/lib/api/generated/zod.gen';

const testLoginsSchema = z.array(z.object({ email: z.string(), label: z.string() }));

export function TestLogins({ onSignIn }: { onSignIn: (result: SignInResult) => Promise<void> }) {
  const { data: logins } = useQuery({
    queryKey: ['testLogins'],
    queryFn: async () =>
      testLoginsSchema.parse((await client.get({ url: '/dev/test-logins' })).data),
  });
  const signIn = useMutation({
    mutationFn: async (email: string) => {
      const { data } = await client.post({ url: '/dev/sign-in', body: { email } });
      await onSignIn(zSignInResult.parse(data));
    },
    onError: showRequestError,
  });

  if (!logins) return null;
  return (
    <Card variant="muted" gap="xs">
      <Text variant="label">Test logins</Text>
      <ChipRow wrap>
        {logins.map(({ email, label }) => (
          <Chip
            key={email}
            label={label}
            isDisabled={signIn.isPending}
            onPress={() => signIn.mutate(email)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
