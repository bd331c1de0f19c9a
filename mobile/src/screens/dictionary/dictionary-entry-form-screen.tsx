import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/auth/moderator-gate';
import { EntryForm } from '@/components/dictionary/entry-form';
import { MissingEntryState } from '@/components/dictionary/missing-entry-state';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useDictionaryEntry } from '@/lib/dictionary/use-dictionary';

export function DictionaryEntryFormScreen({ route }: ScreenProps<'DictionaryEntryForm'>) {
  const { t } = useTranslation('dictionary');
  const entryId = route.params?.entryId;
  const entryQuery = useDictionaryEntry(entryId);
  return (
    <Screen
      header={
        <StackHeader leading="close" title={t(entryId ? 'form.editTitle' : 'moderator.add')} />
      }
    >
      <ModeratorGate>
        {entryId ? (
          <QueryContent query={entryQuery} skeleton={<FormSkeleton />}>
            {(entry) =>
              entry ? <EntryForm key={entry.id} latestEntry={entry} /> : <MissingEntryState />
            }
          </QueryContent>
        ) : (
          <EntryForm />
        )}
      </ModeratorGate>
    </Screen>
  );
}
