import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { SectionHeader } from '@/components/ui/section-header';
import { GUTTER, SPACING } from '@/constants/spacing';
import { formatReason, formatTopProductsTitle } from '@/lib/recommendations/segment-labels';
import {
  useRecommendations,
  useRecommendationTarget,
} from '@/lib/recommendations/use-recommendations';

import { AddPetCard } from './add-pet-card';
import { RecommendationTile, RecommendationTileSkeleton } from './recommendation-tile';
import { RecommendationsEmptyState } from './recommendations-empty-state';
import { TargetChips } from './target-chips';

const TILE_COUNT = 8;

/** Home's ranking for the selected pet. It spans the screen's width and adds its own gutter. */
export function RecommendationsSection() {
  const { t } = useTranslation('recommendations');
  const navigation = useNavigation();
  const { pet, species } = useRecommendationTarget();
  const recommendationsQuery = useRecommendations();
  const title = pet
    ? t('pickedFor', { name: pet.name })
    : formatTopProductsTitle(species, recommendationsQuery.data?.items[0]);
  const skeleton = (
    <Row style={[styles.tiles, styles.skeleton]}>
      <RecommendationTileSkeleton />
      <RecommendationTileSkeleton />
      <RecommendationTileSkeleton />
    </Row>
  );

  return (
    <Column gap="sm">
      <Column paddingHorizontal="lg">
        <SectionHeader title={title} onSeeAll={() => navigation.navigate('Recommendations')} />
      </Column>
      <TargetChips />
      <QueryContent query={recommendationsQuery} skeleton={skeleton} isCompact>
        {({ items, segment }) =>
          items.length === 0 ? (
            <RecommendationsEmptyState isCompact />
          ) : (
            <ScrollView
              key={pet?.id ?? species}
              horizontal
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.tiles}
            >
              {items.slice(0, TILE_COUNT).map((product, index) => (
                <RecommendationTile
                  key={product.id}
                  product={product}
                  rank={index + 1}
                  reason={formatReason(product, pet, segment)}
                />
              ))}
            </ScrollView>
          )
        }
      </QueryContent>
      {!pet && (
        <Column paddingHorizontal="lg" style={styles.invitation}>
          <AddPetCard />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.md, paddingHorizontal: GUTTER },
  skeleton: { overflow: 'hidden' },
  invitation: { paddingTop: SPACING.sm },
});
