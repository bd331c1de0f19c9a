import yarnImage from '@lobehub/fluent-emoji-3d/assets/1f9f6.webp';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { Illustration } from '@/components/ui/illustration';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/spacing';

/** Replaces the navigator after a render error. */
export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation('error-reports');
  return (
    <Screen header={null}>
      <ScrollView contentContainerStyle={styles.content}>
        <Illustration source={yarnImage} size={112} />
        <Text role="heading" variant="title" align="center">
          {t('recovery.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('recovery.message')}
        </Text>
      </ScrollView>
      <BottomBar>
        <Button label={t('recovery.restart')} onPress={onRestart} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
});
