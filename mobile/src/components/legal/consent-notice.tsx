import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { zLegalDocumentType } from '@/lib/api/generated/zod.gen';

export function ConsentNotice() {
  const { t } = useTranslation(['auth', 'account']);
  const navigation = useNavigation();
  return (
    <>
      <Divider />
      <Column>
        <Text variant="hint" color="textSecondary" align="center">
          {t('consent')}
        </Text>
        <Row wrap gap="lg" justify="center">
          {zLegalDocumentType.options.map((documentType) => (
            <TextLink
              key={documentType}
              label={t(`account:settings.${documentType}`)}
              onPress={() => navigation.navigate('LegalDocument', { documentType })}
            />
          ))}
        </Row>
      </Column>
    </>
  );
}
