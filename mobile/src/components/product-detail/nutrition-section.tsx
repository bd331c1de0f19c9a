import { useTranslation } from 'react-i18next';

import { RequestLink } from '@/components/catalogue-requests/request-link';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import type { ProductDetail, ProductNutrition } from '@/lib/api/generated/types.gen';

import { AafcoCheck } from './aafco-check';
import { AnalysisTable } from './analysis-table';
import { FeedingCard } from './feeding-card';

interface NutritionSectionProps {
  product: ProductDetail;
  nutrition: ProductNutrition;
}

export function NutritionSection({ product, nutrition }: NutritionSectionProps) {
  const { t } = useTranslation('products');
  return (
    <Column gap="xl" padding="lg">
      {product.category === 'food' ? (
        <AafcoCheck product={product} />
      ) : (
        <Notice
          title={t('nutrition.notFullDiet.title')}
          message={t('nutrition.notFullDiet.message')}
        />
      )}
      <AnalysisTable analysis={product.analysis} dryMatterPercents={nutrition.dryMatterPercents} />
      {product.category !== 'food' && Object.values(product.analysis).includes(null) && (
        <RequestLink type="ingredient" productId={product.id} />
      )}
      <FeedingCard product={product} />
    </Column>
  );
}
