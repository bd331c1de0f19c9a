import grapesImage from '@lobehub/fluent-emoji-3d/assets/1f347.webp';
import bananaImage from '@lobehub/fluent-emoji-3d/assets/1f34c.webp';
import chocolateImage from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import eggImage from '@lobehub/fluent-emoji-3d/assets/1f95a.webp';
import toothImage from '@lobehub/fluent-emoji-3d/assets/1f9b7.webp';
import cheeseImage from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import onionImage from '@lobehub/fluent-emoji-3d/assets/1f9c5.webp';
import bottleImage from '@lobehub/fluent-emoji-3d/assets/1f9f4.webp';
import { useTranslation } from 'react-i18next';

import { RecentSearches } from '@/components/catalogue/recent-searches';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Column } from '@/components/ui/layout';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeader } from '@/components/ui/section-header';
import { SPECIES_ILLUSTRATIONS } from '@/constants/species';

const EXAMPLE_GROUPS = [
  {
    titleKey: 'foodsTitle',
    examples: [
      { key: 'grapes', illustration: grapesImage },
      { key: 'chocolate', illustration: chocolateImage },
      { key: 'banana', illustration: bananaImage },
      { key: 'cheese', illustration: cheeseImage },
      { key: 'onion', illustration: onionImage },
      { key: 'egg', illustration: eggImage },
    ],
  },
  {
    titleKey: 'productsTitle',
    examples: [
      { key: 'puppy', illustration: SPECIES_ILLUSTRATIONS.dog },
      { key: 'kitten', illustration: SPECIES_ILLUSTRATIONS.cat },
      { key: 'dental', illustration: toothImage },
      { key: 'shampoo', illustration: bottleImage },
    ],
  },
] as const;

/** What Search shows before any text is typed. */
export function SearchExamples({ onSelect }: { onSelect: (searchText: string) => void }) {
  const { t } = useTranslation('home');
  return (
    <ScrollContent>
      <RecentSearches onSelect={onSelect} />
      {EXAMPLE_GROUPS.map(({ titleKey, examples }) => (
        <Column key={titleKey} gap="sm">
          <SectionHeader title={t(`search.${titleKey}`)} />
          <ChipRow wrap>
            {examples.map(({ key, illustration }) => (
              <Chip
                key={key}
                label={t(`search.examples.${key}`)}
                illustration={illustration}
                onPress={() => onSelect(t(`search.examples.${key}`))}
              />
            ))}
          </ChipRow>
        </Column>
      ))}
    </ScrollContent>
  );
}
