import appleImage from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import giftImage from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import scaleImage from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';
import sparklesImage from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import heartImage from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Illustration } from '@/components/ui/illustration';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/spacing';
import { openTab } from '@/lib/navigation/navigation-ref';

const MIN_SHORTCUT_WIDTH = 60;

export function ShortcutRow() {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();
  return (
    <Row wrap align="flex-start" paddingHorizontal="sm" style={styles.row}>
      <Shortcut
        image={giftImage}
        label={t('shortcuts.trials')}
        onPress={() => navigate('Trials')}
      />
      <Shortcut
        image={sparklesImage}
        label={t('shortcuts.recommendations')}
        onPress={() => navigate('Recommendations')}
      />
      <Shortcut
        image={appleImage}
        label={t('shortcuts.dictionary')}
        onPress={() => openTab('Dictionary')}
      />
      <Shortcut
        image={scaleImage}
        label={t('shortcuts.compare')}
        onPress={() => navigate('Compare')}
      />
      <Shortcut
        image={heartImage}
        label={t('shortcuts.donate')}
        onPress={() => navigate('Campaigns')}
      />
    </Row>
  );
}

interface ShortcutProps {
  image: number;
  label: string;
  onPress: () => void;
}

function Shortcut({ image, label, onPress }: ShortcutProps) {
  // With large text, the row wraps before a label has to break inside a word.
  const flexBasis = MIN_SHORTCUT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable onPress={onPress} style={[styles.shortcut, { flexBasis }]}>
      <Illustration source={image} size={52} />
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.md },
  shortcut: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
  },
});
