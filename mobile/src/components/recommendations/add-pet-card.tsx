import sparklesImage from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/ui/link-card';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { requestSignIn } from '@/lib/auth/sign-in-prompt';
import { usePets } from '@/lib/pets/use-pets';

/** Invites a guest or a member with no pet to add one. It renders nothing for other members. */
export function AddPetCard() {
  const { t } = useTranslation('recommendations');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const hasNoPets = usePets().data?.length === 0;
  if (isSignedIn && !hasNoPets) return null;

  // Sign-in offers a new member the first pet, and a returning member may already have one.
  const addPet = isSignedIn ? () => navigation.navigate('PetForm') : requestSignIn;
  return (
    <LinkCard
      illustration={sparklesImage}
      title={t('invitation.title')}
      message={t('invitation.message')}
      onPress={addPet}
    />
  );
}
