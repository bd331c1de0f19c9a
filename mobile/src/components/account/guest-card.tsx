import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPECIES_ILLUSTRATIONS } from '@/constants/species';
import { requestSignIn } from '@/lib/auth/sign-in-prompt';

export function GuestCard() {
  const { t } = useTranslation(['account', 'auth']);
  return (
    <Card>
      <Column align="center" gap="sm" paddingVertical="sm">
        <Row gap="sm" paddingVertical="sm">
          <Illustration source={SPECIES_ILLUSTRATIONS.dog} size={72} />
          <Illustration source={SPECIES_ILLUSTRATIONS.cat} size={72} />
        </Row>
        <Text variant="title" align="center">
          {t('guest.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('guest.message')}
        </Text>
      </Column>
      <Button label={t('auth:signIn')} onPress={requestSignIn} />
    </Card>
  );
}
