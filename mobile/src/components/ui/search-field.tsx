import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { MIN_HEIGHT, RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { TextInput, type TextInputProps } from './text-input';

const MAX_SEARCH_TEXT_LENGTH = 100;

interface SearchFieldProps extends Pick<
  TextInputProps,
  'ref' | 'autoFocus' | 'onFocus' | 'onBlur' | 'onSubmitEditing'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { colors } = useTheme();
  const { value, onChangeText, placeholder } = props;
  return (
    <Row gap="sm" style={styles.field}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={placeholder}
        placeholderTextColor={colors.textSecondary}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[styles.input, value === '' && styles.emptyInput]}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          size={18}
          color="textSecondary"
          label={t('clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.backgroundInset,
  },
  // Without the clear button, a long placeholder would reach the field's edge.
  emptyInput: { marginRight: SPACING.md },
  input: { flex: 1, minHeight: MIN_HEIGHT.touchTarget },
}));
