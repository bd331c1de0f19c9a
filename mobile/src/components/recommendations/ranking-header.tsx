import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/spacing';
import type { RecommendationList, Segment } from '@/lib/api/generated/types.gen';
import { formatSegmentName, formatTopProductsTitle } from '@/lib/recommendations/segment-labels';
import { useRecommendationTarget } from '@/lib/recommendations/use-recommendations';

import { AddPetCard } from './add-pet-card';

interface RankingHeaderProps {
  segment: Segment;
  recommendations: RecommendationList;
}

/** Says what the list below it is based on. */
export function RankingHeader({ segment, recommendations }: RankingHeaderProps) {
  const { t } = useTranslation('recommendations');
  const { pet, species } = useRecommendationTarget();
  const topProductsTitle = formatTopProductsTitle(species, recommendations.items[0]);
  if (!pet) {
    return (
      <Column gap="lg" style={styles.header}>
        <AddPetCard />
        <SectionHeader title={topProductsTitle} />
      </Column>
    );
  }

  // The list then holds the species' top products instead of the ranking of `segment`.
  const isFallback = recommendations.segment === null;
  const pets = formatSegmentName(pet, segment);
  const sentences = [
    !isFallback && t('rankingMessage'),
    pet.avoidedAllergens.length > 0 && t('allergensExcluded', { name: pet.name }),
  ].filter(Boolean);
  return (
    <Column gap="lg" style={styles.header}>
      {isFallback && (
        <Notice title={t('notEnoughData.title')} message={t('notEnoughData.message', { pets })} />
      )}
      <Column gap="xxs">
        <SectionHeader title={isFallback ? topProductsTitle : t('rankingTitle', { pets })} />
        {sentences.length > 0 && (
          <Text variant="hint" color="textSecondary">
            {sentences.join(' ')}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
