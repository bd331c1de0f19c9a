import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/ui/text-link';
import { SPACING } from '@/constants/spacing';
import { runWriteAction } from '@/lib/auth/write-action';

import { REQUEST_TYPE_ICONS } from './request-type-icons';

interface RequestLinkProps {
  type: 'ingredient' | 'correction';
  productId: string;
}

export function RequestLink({ type, productId }: RequestLinkProps) {
  const { t } = useTranslation('catalogue-requests');
  const navigation = useNavigation();
  return (
    <View style={styles.link}>
      <TextLink
        variant="hint"
        icon={REQUEST_TYPE_ICONS[type]}
        label={t(`types.${type}.action`)}
        onPress={() =>
          runWriteAction(() => navigation.navigate('CatalogueRequestForm', { type, productId }))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target overflows, so that the link takes the height of one line of text.
  link: { alignItems: 'flex-start', marginVertical: -SPACING.md },
});
