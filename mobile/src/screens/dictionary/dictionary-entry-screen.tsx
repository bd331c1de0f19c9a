import { useTranslation } from 'react-i18next';

import { CallCard } from '@/components/dictionary/call-card';
import { EntryGuidance } from '@/components/dictionary/entry-guidance';
import { EntrySkeleton } from '@/components/dictionary/entry-skeleton';
import { FoodIllustration } from '@/components/dictionary/food-illustration';
import { MissingEntryState } from '@/components/dictionary/missing-entry-state';
import { VerdictCard } from '@/components/dictionary/verdict-card';
import { StackHeader } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { DictionaryEntryDetail } from '@/lib/api/generated/types.gen';
import { listDistinctAliases } from '@/lib/dictionary/entry-text';
import { useDictionaryEntry } from '@/lib/dictionary/use-dictionary';
import { isDangerous, VERDICT_FIELDS } from '@/lib/dictionary/verdicts';

export function DictionaryEntryScreen({ route }: ScreenProps<'DictionaryEntry'>) {
  const entryQuery = useDictionaryEntry(route.params.entryId);
  return (
    <Screen header={<StackHeader />}>
      <QueryContent query={entryQuery} skeleton={<EntrySkeleton />}>
        {(entry) =>
          entry ? (
            <ScrollContent onRefresh={entryQuery.refetch}>
              <EntryTitle entry={entry} />
              <Row wrap gap="sm">
                {VERDICT_FIELDS.map((field) => (
                  <VerdictCard key={field} field={field} verdict={entry[field]} />
                ))}
              </Row>
              {isDangerous(entry) && <CallCard />}
              <EntryGuidance entry={entry} />
            </ScrollContent>
          ) : (
            <MissingEntryState />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function EntryTitle({ entry }: { entry: DictionaryEntryDetail }) {
  const { t } = useTranslation('dictionary');
  const hasLargeText = useHasLargeText();
  const aliases = listDistinctAliases(entry).join(', ');
  return (
    <Row gap="lg">
      {!hasLargeText && <FoodIllustration illustrationKey={entry.illustration} size={84} />}
      <Column fill gap="xxs">
        <Text role="heading" variant="headline">
          {entry.name}
        </Text>
        {aliases ? (
          <Text variant="hint" color="textTertiary">
            {t('entry.aliases', { aliases })}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
