import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, GUTTER, MIN_HEIGHT, SPACING } from '@/constants/spacing';
import { BAR_MAX_FONT_SCALE } from '@/constants/typography';
import { createStyles } from '@/hooks/create-styles';

import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

interface TabHeaderProps {
  /** Text, or an element such as the logo. */
  title: ReactNode;
  actions?: ReactNode;
}

/** The header of a tab's first screen. */
export function TabHeader({ title, actions }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <View style={styles.tabTitle}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="title" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </Row>
  );
}

interface StackHeaderProps {
  title?: string;
  /** `close` is for forms and other tasks that cover the tab bar. */
  leading?: 'back' | 'close';
  actions?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, leading = 'back', actions }: StackHeaderProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <Row style={styles.side}>
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(leading)}
          onPress={navigation.goBack}
        />
      </Row>
      {title ? (
        <Text
          role="heading"
          variant="section"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.stackTitle}
        >
          {title}
        </Text>
      ) : null}
      <Row justify="flex-end" style={actions ? styles.wideSide : styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    minHeight: MIN_HEIGHT.header,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.divider,
  },
  tabTitle: { flex: 1, paddingLeft: GUTTER - SPACING.xs },
  // The sides grow equally, which centers a title that fits. A wide side holds two icon buttons.
  side: { flex: 1, minWidth: MIN_HEIGHT.touchTarget },
  wideSide: { flex: 1, minWidth: 2 * MIN_HEIGHT.touchTarget },
  stackTitle: { flexShrink: 1 },
}));
