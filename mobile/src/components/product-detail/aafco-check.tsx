import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestLink } from '@/components/catalogue-requests/request-link';
import { ChipGroup } from '@/components/ui/chip-group';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { RowLabel } from '@/components/ui/row-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/spacing';
import type { ProductDetail } from '@/lib/api/generated/types.gen';
import { useSelectedPet } from '@/lib/pets/use-selected-pet';
import { findClosestProfile, summarizeProfile } from '@/lib/products/aafco-profiles';
import { getTargetLabel } from '@/lib/products/product-labels';

import { NutrientBar } from './nutrient-bar';

const EXPLANATION_TOPICS = ['aafco', 'dryMatter', 'limits'] as const;

/** A food's verdict per nutrient, for one AAFCO profile at a time. */
export function AafcoCheck({ product }: { product: ProductDetail }) {
  const { t } = useTranslation('products');
  const pet = useSelectedPet();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const { aafcoProfiles: profiles, analysis } = product;
  const profile =
    profiles.find((candidate) => getTargetLabel(candidate) === selectedLabel) ??
    findClosestProfile(profiles, pet);
  if (!profile) return null;

  const profileLabel = getTargetLabel(profile);
  const profileOptions = profiles.map(getTargetLabel).map((label) => ({ value: label, label }));
  const lacksOnlyMoisture =
    analysis.moisture === null &&
    profile.nutrientRows.some((row) => analysis[row.nutrient] !== null);

  return (
    <Column gap="lg">
      <Row style={{ marginRight: -SPACING.md }}>
        <RowLabel
          variant="section"
          label={summarizeProfile(profile)}
          description={t('nutrition.profileBasis', { profile: profileLabel.toLowerCase() })}
        />
        <IconButton
          icon={Info}
          size={20}
          color="textTertiary"
          label={t('explanation.title')}
          onPress={() => setIsExplanationVisible(true)}
        />
      </Row>
      {profiles.length > 1 && (
        <Column gap="xs">
          <ChipGroup
            wrap
            options={profileOptions}
            value={profileLabel}
            onChange={setSelectedLabel}
          />
          {product.lifeStage === null && (
            <Text variant="hint" color="textTertiary">
              {t('nutrition.noLifeStage')}
            </Text>
          )}
        </Column>
      )}
      {lacksOnlyMoisture && (
        <Column gap="md">
          <Notice tone="neutral" message={t('nutrition.noMoisture')} />
          <RequestLink type="ingredient" productId={product.id} />
        </Column>
      )}
      {profile.nutrientRows.map((row) => (
        <NutrientBar key={row.nutrient} product={product} row={row} />
      ))}
      <Sheet
        title={t('explanation.title')}
        isVisible={isExplanationVisible}
        onClose={() => setIsExplanationVisible(false)}
      >
        {EXPLANATION_TOPICS.map((topic) => (
          <Column key={topic} gap="xxs">
            <Text weight="semibold">{t(`explanation.${topic}.title`)}</Text>
            <Text color="textSecondary">{t(`explanation.${topic}.message`)}</Text>
          </Column>
        ))}
      </Sheet>
    </Column>
  );
}
