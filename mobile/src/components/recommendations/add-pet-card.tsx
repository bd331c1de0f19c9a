import sparklesImage from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Illustration } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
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
    <Card variant="tint" onPress={addPet}>
      <Row gap="md">
        <Illustration source={sparklesImage} size={32} isPlain />
        <Column fill gap="xxs">
          <Text variant="label">{t('invitation.title')}</Text>
          <Text variant="hint" color="textSecondary">
            {t('invitation.message')}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="primary" />
      </Row>
    </Card>
  );
}
