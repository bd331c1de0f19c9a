import giftImage from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MemberTrialCard } from '@/components/trials/member-trial-card';
import { NoTrialsState } from '@/components/trials/no-trials-state';
import { TrialCardSkeleton } from '@/components/trials/trial-card';
import { Card } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Illustration } from '@/components/ui/illustration';
import { Column, Row } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import type { ScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/spacing';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { TrialEventItem } from '@/lib/api/generated/types.gen';
import { useTrialEvents } from '@/lib/trials/trial-queries';

export function TrialsScreen({ navigation }: ScreenProps<'Trials'>) {
  const { t } = useTranslation('trials');
  const eventsQuery = useTrialEvents();
  const myTrialsAction = {
    label: t('myTrials.title'),
    onPress: () => navigation.navigate('MyTrials'),
  };
  const headerActions = useHasLargeText() ? (
    <IconButton icon={ClipboardList} {...myTrialsAction} />
  ) : (
    <Column paddingHorizontal="md">
      <TextLink {...myTrialsAction} />
    </Column>
  );
  return (
    <Screen isGrouped header={<StackHeader title={t('list.title')} actions={headerActions} />}>
      <QueryList
        variant="cards"
        query={eventsQuery}
        renderItem={renderEvent}
        header={<IntroductionCard />}
        skeleton={<TrialCardSkeleton />}
        emptyState={<NoTrialsState />}
      />
    </Screen>
  );
}

function renderEvent({ item }: { item: TrialEventItem }) {
  return <MemberTrialCard event={item} />;
}

function IntroductionCard() {
  const { t } = useTranslation('trials');
  return (
    <Card variant="tint" style={styles.introduction}>
      <Row gap="md">
        <Illustration source={giftImage} size={48} isPlain />
        <Column fill gap="xxs">
          <Text variant="row">{t('list.introTitle')}</Text>
          <Text variant="hint" color="textSecondary">
            {t('list.introMessage')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ introduction: { marginBottom: SPACING.md } });
