import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryChips } from '@/components/products/category-chips';
import { ProductCard, ProductCardSkeleton } from '@/components/products/product-card';
import { RankingHeader } from '@/components/recommendations/ranking-header';
import { RecommendationsEmptyState } from '@/components/recommendations/recommendations-empty-state';
import { TargetChips } from '@/components/recommendations/target-chips';
import { ChipRow } from '@/components/ui/chip-row';
import { StackHeader } from '@/components/ui/header';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import type { ProductCategory, Segment } from '@/lib/api/generated/types.gen';
import { zSegment } from '@/lib/api/generated/zod.gen';
import { formatReason } from '@/lib/recommendations/segment-labels';
import {
  useRecommendations,
  useRecommendationTarget,
} from '@/lib/recommendations/use-recommendations';

export function RecommendationsScreen() {
  const { t } = useTranslation('recommendations');
  const styles = useStyles();
  const { pet, species } = useRecommendationTarget();
  const [segment, setSegment] = useState<Segment>('breed');
  const [category, setCategory] = useState<ProductCategory>();
  const recommendationsQuery = useRecommendations(segment, category);
  const recommendations = recommendationsQuery.data;
  const segmentOptions = zSegment.options.map((value) => ({
    value,
    label: t(`segments.${value}`),
  }));

  return (
    <Screen header={<StackHeader title={t('title')} />} isGrouped>
      <View style={styles.filters}>
        <TargetChips />
        {pet && <UnderlineTabs options={segmentOptions} value={segment} onChange={setSegment} />}
        <ChipRow>
          <CategoryChips value={category} onChange={setCategory} />
        </ChipRow>
      </View>
      <QueryList
        key={[pet?.id, species, segment, category].join()}
        variant="cards"
        query={recommendationsQuery}
        header={
          recommendations && <RankingHeader segment={segment} recommendations={recommendations} />
        }
        renderItem={({ item, index }) => (
          <ProductCard
            product={item}
            rank={index + 1}
            footnote={formatReason(item, pet, segment)}
          />
        )}
        skeleton={<ProductCardSkeleton />}
        emptyState={<RecommendationsEmptyState />}
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  filters: { gap: SPACING.xs, paddingVertical: SPACING.xs, backgroundColor: colors.background },
}));
