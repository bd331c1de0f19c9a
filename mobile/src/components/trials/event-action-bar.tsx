import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
import Dices from 'lucide-react-native/icons/dices';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '@/components/auth/write-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { Text } from '@/components/ui/text';
import type { ModeratorTrialEvent } from '@/lib/api/generated/types.gen';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';
import { formatDate, formatDateTime } from '@/lib/text/format-date';
import { useDrawTrialWinners, usePublishTrialEvent } from '@/lib/trials/trial-mutations';

interface EventProps {
  event: ModeratorTrialEvent;
}

/** Pins the moderator's next step, if there is one. */
export function EventActionBar({ event }: EventProps) {
  if (event.status === 'draft') return <PublishBar event={event} />;
  return event.winnerCount === null ? <DrawBar event={event} /> : null;
}

function PublishBar({ event }: EventProps) {
  const { t } = useTranslation('trials', { keyPrefix: 'publish' });
  const publication = usePublishTrialEvent();
  const hasDeadlinePassed = isPast(parseISO(event.applyUntil));

  async function confirmPublication(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('title'),
      message: t('message', { date: formatDate(event.weekStart) }),
      confirmLabel: t('button'),
    });
    if (isConfirmed) publication.mutate(event, { onSuccess: () => showToast(t('done')) });
  }

  return (
    <BottomBar>
      {hasDeadlinePassed && (
        <Text variant="hint" color="textSecondary" align="center">
          {t('deadlinePassed')}
        </Text>
      )}
      <WriteButton
        label={t('button')}
        isDisabled={hasDeadlinePassed}
        isLoading={publication.isPending}
        onPress={confirmPublication}
      />
    </BottomBar>
  );
}

function DrawBar({ event }: EventProps) {
  const { t } = useTranslation('trials', { keyPrefix: 'draw' });
  const draw = useDrawTrialWinners();
  const canDraw = event.status === 'drawing';

  async function confirmDraw(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('title'),
      message: t('message', { count: event.slots }),
      confirmLabel: t('confirm'),
    });
    if (!isConfirmed) return;
    draw.mutate(event.id, {
      onSuccess: ({ winnerCount }) => showToast(t('done', { count: winnerCount ?? 0 })),
    });
  }

  return (
    <BottomBar>
      <Text variant="hint" color="textSecondary" align="center">
        {canDraw
          ? t('automatic', { date: formatDateTime(event.announceAt) })
          : t('notYet', { date: formatDateTime(event.applyUntil) })}
      </Text>
      <WriteButton
        icon={Dices}
        label={t('button')}
        isDisabled={!canDraw}
        isLoading={draw.isPending}
        onPress={confirmDraw}
      />
    </BottomBar>
  );
}
