import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import type { ModeratorTrialEvent, TrialEventStatus } from '@/lib/api/generated/types.gen';
import { runWriteAction } from '@/lib/auth/write-action';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';
import { useDeleteTrialEvent } from '@/lib/trials/trial-mutations';

const EDITABLE_STATUSES: TrialEventStatus[] = ['draft', 'scheduled', 'open'];

export function EventHeaderActions({ event }: { event: ModeratorTrialEvent }) {
  const { t } = useTranslation(['trials', 'common']);
  const navigation = useNavigation();
  const deletion = useDeleteTrialEvent();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(event.id, {
      onSuccess: () => {
        navigation.goBack();
        showToast(t('delete.done'));
      },
    });
  }

  if (!EDITABLE_STATUSES.includes(event.status)) return null;
  return (
    <>
      {event.applicantCount === 0 && (
        <IconButton
          icon={Trash}
          label={t('delete.button')}
          onPress={() => runWriteAction(confirmDeletion)}
        />
      )}
      <IconButton
        icon={Pencil}
        label={t('moderator.edit')}
        onPress={() =>
          runWriteAction(() => navigation.navigate('TrialEventForm', { eventId: event.id }))
        }
      />
    </>
  );
}
