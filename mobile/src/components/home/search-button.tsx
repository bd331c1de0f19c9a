import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TouchableRow } from '@/components/ui/touchable-row';
import { RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';

/** Drawn as a search field; opens Search. */
export function SearchButton() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <TouchableRow onPress={() => navigation.navigate('Search')} style={styles.button}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1} fill>
        {t('search.open')}
      </Text>
    </TouchableRow>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.backgroundInset,
  },
}));
