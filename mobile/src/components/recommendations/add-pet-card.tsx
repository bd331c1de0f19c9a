import sparklesImage from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/ui/link-card';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { useOpenPetForm } from '@/lib/pets/use-open-pet-form';
import { usePets } from '@/lib/pets/use-pets';

/** Invites a guest or a member with no pet to add one. It renders nothing for other members. */
export function AddPetCard() {
  const { t } = useTranslation('recommendations');
  const openPetForm = useOpenPetForm();
  const isSignedIn = useIsSignedIn();
  const hasNoPets = usePets().data?.length === 0;
  if (isSignedIn && !hasNoPets) return null;

  return (
    <LinkCard
      illustration={sparklesImage}
      title={t('invitation.title')}
      message={t('invitation.message')}
      onPress={openPetForm}
    />
  );
}
