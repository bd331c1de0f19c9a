import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DictionaryList } from '@/components/dictionary/dictionary-list';
import { DictionarySearchResults } from '@/components/dictionary/dictionary-search-results';
import { EmergencySheet } from '@/components/dictionary/emergency-sheet';
import { ChipGroup } from '@/components/ui/chip-group';
import { TabHeader } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { TextLink } from '@/components/ui/text-link';
import type { ScreenProps } from '@/constants/routes';
import { SPACING } from '@/constants/spacing';
import type { FoodVerdict } from '@/lib/api/generated/types.gen';
import { FOOD_VERDICTS } from '@/lib/dictionary/verdicts';

/**
 * A search and a verdict filter never apply together: "Safe" would hide the garlic in
 * "bread with garlic" and leave only the bread.
 */
type Criteria = { searchText: string; verdict: 'all' } | { searchText: ''; verdict: FoodVerdict };

export function DictionaryScreen({ route: { params } }: ScreenProps<'Dictionary'>) {
  const { t } = useTranslation('dictionary');
  const [isEmergencyVisible, setIsEmergencyVisible] = useState(false);
  const [criteria, setCriteria] = useState<Criteria>({ searchText: '', verdict: 'all' });
  const query = criteria.searchText.trim();

  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.query !== undefined) setCriteria({ searchText: params.query, verdict: 'all' });
  }

  const emergencyLink = (
    <Row paddingHorizontal="md">
      <TextLink
        icon={Phone}
        color="danger"
        label={t('emergency.title')}
        onPress={() => setIsEmergencyVisible(true)}
      />
    </Row>
  );

  return (
    <Screen header={<TabHeader title={t('title')} actions={emergencyLink} />}>
      <Column gap="sm" style={{ paddingTop: SPACING.lg, paddingBottom: SPACING.xs }}>
        <Column paddingHorizontal="lg">
          <SearchField
            value={criteria.searchText}
            placeholder={t('searchPlaceholder')}
            onChangeText={(searchText) => setCriteria({ searchText, verdict: 'all' })}
          />
        </Column>
        <ChipGroup
          options={[
            { value: 'all', label: t('list.allFilter') },
            ...FOOD_VERDICTS.map((value) => ({ value, label: t(`verdicts.${value}`) })),
          ]}
          value={criteria.verdict}
          onChange={(verdict) => setCriteria({ searchText: '', verdict })}
        />
      </Column>
      {query === '' ? (
        <DictionaryList key={criteria.verdict} verdict={criteria.verdict} />
      ) : (
        <DictionarySearchResults query={query} />
      )}
      <EmergencySheet isVisible={isEmergencyVisible} onClose={() => setIsEmergencyVisible(false)} />
    </Screen>
  );
}
