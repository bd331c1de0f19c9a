import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/spacing';
import type { Segment } from '@/lib/api/generated/types.gen';
import { formatSegmentName } from '@/lib/recommendations/segment-labels';
import { useRecommendationTarget } from '@/lib/recommendations/use-recommendations';

import { AddPetCard } from './add-pet-card';

interface RankingHeaderProps {
  segment: Segment;
  /** Whether the list holds the species' top products instead of the ranking of `segment`. */
  isFallback: boolean;
}

/** Says what the list below it is based on. */
export function RankingHeader({ segment, isFallback }: RankingHeaderProps) {
  const { t } = useTranslation('recommendations');
  const { pet, species } = useRecommendationTarget();
  if (!pet) {
    return (
      <Column gap="lg" style={styles.header}>
        <AddPetCard />
        <SectionHeader title={t(`topRated.${species}`)} />
      </Column>
    );
  }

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
        <SectionHeader
          title={isFallback ? t(`topRated.${species}`) : t('rankingTitle', { pets })}
        />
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
