import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { RowLabel } from '@/components/ui/row-label';
import { TextLink } from '@/components/ui/text-link';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { MemberSummary } from '@/lib/api/generated/types.gen';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { useReinstateMember } from '@/lib/suspensions/use-suspensions';
import { formatDate } from '@/lib/text/format-date';

interface MemberRowProps {
  member: MemberSummary;
  onSuspend: (member: MemberSummary) => void;
}

export function MemberRow({ member, onSuspend }: MemberRowProps) {
  const { t } = useTranslation('moderator', { keyPrefix: 'members' });
  const { nickname, photoUrl, createdAt, suspension } = member;
  const hasLargeText = useHasLargeText();
  const action = <MemberAction member={member} onSuspend={onSuspend} />;
  return (
    <Column testID="member-row" gap="sm" paddingHorizontal="lg" paddingVertical="md">
      <Row gap="md">
        <Avatar name={nickname} photoUrl={photoUrl} size={44} />
        <RowLabel
          variant="row"
          label={nickname}
          description={t('joined', { date: formatDate(createdAt) })}
        />
        {!hasLargeText && action}
      </Row>
      {hasLargeText && action}
      {suspension && (
        <Notice
          tone="danger"
          message={t('suspension', {
            date: formatDate(suspension.createdAt),
            reason: suspension.reason,
          })}
        />
      )}
    </Column>
  );
}

function MemberAction({ member, onSuspend }: MemberRowProps) {
  const { t } = useTranslation('moderator');
  const reinstateMember = useReinstateMember(member);

  async function confirmReinstatement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.reinstateTitle', { name: member.nickname }),
      message: t('members.reinstateMessage'),
      confirmLabel: t('members.reinstate'),
    });
    if (isConfirmed) reinstateMember.mutate();
  }

  if (member.suspension) {
    return (
      <TextLink
        label={t('members.reinstate')}
        isDisabled={reinstateMember.isPending}
        onPress={confirmReinstatement}
      />
    );
  }
  if (member.role === 'moderator') return <Badge label={t('title')} />;
  return <TextLink label={t('members.suspend')} onPress={() => onSuspend(member)} />;
}
