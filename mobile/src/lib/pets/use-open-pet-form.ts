import { useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '@/constants/routes';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { runWriteAction } from '@/lib/auth/write-action';

/**
 * Returns a handler that opens the pet form. For a guest it opens only Sign-in, which offers a
 * new member the first pet; a returning member may already have one.
 */
export function useOpenPetForm(params?: RootStackParamList['PetForm']): () => Promise<void> {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return () =>
    runWriteAction(() => {
      if (isSignedIn) navigation.navigate('PetForm', params);
    });
}
