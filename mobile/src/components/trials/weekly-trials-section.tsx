import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { SectionHeader } from '@/components/ui/section-header';
import { GUTTER, SPACING } from '@/constants/spacing';
import type { TrialEventItem } from '@/lib/api/generated/types.gen';
import { useWeeklyTrialEvents } from '@/lib/trials/trial-queries';

import { MemberTrialCard } from './member-trial-card';
import { NoTrialsState } from './no-trials-state';
import { TrialCardSkeleton } from './trial-card';

const MAX_CARD_WIDTH = 400;
const CARD_GAP = SPACING.md;

/** Spans the screen's width and has its own gutter. */
export function WeeklyTrialsSection() {
  const { t } = useTranslation('trials');
  const navigation = useNavigation();
  const eventsQuery = useWeeklyTrialEvents();
  return (
    <Column gap="md" paddingHorizontal="lg">
      <SectionHeader title={t('list.weeklyTitle')} onSeeAll={() => navigation.navigate('Trials')} />
      <QueryContent isCompact query={eventsQuery} skeleton={<TrialCardSkeleton />}>
        {({ items }) =>
          items.length > 0 ? <TrialCarousel events={items} /> : <NoTrialsState isCompact />
        }
      </QueryContent>
    </Column>
  );
}

function TrialCarousel({ events }: { events: TrialEventItem[] }) {
  const { width: windowWidth } = useWindowDimensions();
  // With several cards, the edge of the next one shows that the row scrolls.
  const trailingWidth = events.length > 1 ? SPACING.xl : 0;
  const cardWidth = Math.min(windowWidth - 2 * GUTTER - trailingWidth, MAX_CARD_WIDTH);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      decelerationRate="fast"
      snapToInterval={cardWidth + CARD_GAP}
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {events.map((event) => (
        <MemberTrialCard key={event.id} event={event} variant="tint" style={{ width: cardWidth }} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -GUTTER },
  cards: { gap: CARD_GAP, paddingHorizontal: GUTTER },
});
