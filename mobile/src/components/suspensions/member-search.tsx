import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/spacing';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { MemberSummary } from '@/lib/api/generated/types.gen';
import { useMemberSearch } from '@/lib/suspensions/use-suspensions';

import { MemberRow } from './member-row';
import { SuspensionForm } from './suspension-form';

export function MemberSearch() {
  const { t } = useTranslation('moderator', { keyPrefix: 'members' });
  const [searchText, setSearchText] = useState('');
  const [suspendedOnly, setSuspendedOnly] = useState(false);
  const [selectedMember, setSelectedMember] = useState<MemberSummary>();
  const query = useDebouncedValue(searchText.trim());
  const renderMember = useCallback(
    // The key keeps a pending reinstatement from carrying over to a recycled row.
    ({ item }: { item: MemberSummary }) => (
      <MemberRow key={item.id} member={item} onSuspend={setSelectedMember} />
    ),
    [],
  );
  const closeSheet = () => setSelectedMember(undefined);

  return (
    <>
      <Column gap="sm" paddingHorizontal="lg" style={{ paddingTop: SPACING.md }}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('searchPlaceholder')}
        />
        <ChipGroup
          wrap
          options={[
            { value: false, label: t('all') },
            { value: true, label: t('suspended') },
          ]}
          value={suspendedOnly}
          onChange={setSuspendedOnly}
        />
      </Column>
      <QueryList
        key={`${suspendedOnly}:${query}`}
        query={useMemberSearch({ query, suspendedOnly })}
        renderItem={renderMember}
        emptyState={
          query === '' ? (
            <EmptyState
              icon={UserRoundCheck}
              title={t('noSuspendedTitle')}
              message={t('noSuspendedMessage')}
            />
          ) : (
            <EmptyState
              isCompact
              icon={SearchX}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          )
        }
      />
      <Sheet
        title={t('suspendTitle', { name: selectedMember?.nickname })}
        isVisible={selectedMember !== undefined}
        onClose={closeSheet}
      >
        {selectedMember && <SuspensionForm member={selectedMember} onSuspended={closeSheet} />}
      </Sheet>
    </>
  );
}
