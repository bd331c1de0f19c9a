import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryList } from '@/components/ui/query-list';
import { Text } from '@/components/ui/text';
import type { UserSummary } from '@/lib/api/generated/types.gen';
import { useBlockedMembers, useUnblockMember } from '@/lib/reports/use-blocks';
import { getDisplayName } from '@/lib/text/get-display-name';

export function BlockedMemberList() {
  const { t } = useTranslation('reports');
  return (
    <QueryList
      query={useBlockedMembers()}
      renderItem={renderBlockedMemberRow}
      header={
        <Column paddingHorizontal="lg" paddingVertical="md">
          <Notice message={t('blockedMembers.explanation')} />
        </Column>
      }
      emptyState={
        <EmptyState
          icon={Ban}
          title={t('blockedMembers.emptyTitle')}
          message={t('blockedMembers.emptyMessage')}
        />
      }
    />
  );
}

function renderBlockedMemberRow({ item }: { item: UserSummary }) {
  return <BlockedMemberRow member={item} />;
}

function BlockedMemberRow({ member }: { member: UserSummary }) {
  const { t } = useTranslation('reports');
  const unblockMember = useUnblockMember();
  const name = getDisplayName(member);
  return (
    <Row wrap gap="md" paddingHorizontal="lg" paddingVertical="md">
      <Avatar name={name} photoUrl={member.photoUrl} size={44} />
      <Text variant="row" style={{ flexGrow: 1 }}>
        {name}
      </Text>
      <Chip
        label={t('blockedMembers.unblock')}
        isDisabled={unblockMember.isPending}
        onPress={() => unblockMember.mutate(member)}
      />
    </Row>
  );
}
