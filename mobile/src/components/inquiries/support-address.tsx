import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { showErrorToast } from '@/lib/feedback/toast';
import { useSupportContact } from '@/lib/inquiries/inquiry-queries';

/** The contact for someone who cannot sign in. It renders nothing until the address is known. */
export function SupportAddress() {
  const { t } = useTranslation('inquiries', { keyPrefix: 'supportAddress' });
  const email = useSupportContact().data?.email;
  if (!email) return null;
  return (
    <Column align="center">
      <Text variant="hint" color="textSecondary" align="center">
        {t('prompt')}
      </Text>
      <TextLink
        icon={Mail}
        label={email}
        onPress={() =>
          Linking.openURL(`mailto:${email}`).catch(() => showErrorToast(t('noMailApp', { email })))
        }
      />
    </Column>
  );
}
