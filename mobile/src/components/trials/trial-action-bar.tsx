import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '@/components/auth/write-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { TrialEventDetail } from '@/lib/api/generated/types.gen';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';
import { useEligiblePets } from '@/lib/pets/use-eligible-pets';
import { formatDateTime } from '@/lib/text/format-date';
import { getIneligibilityMessage } from '@/lib/trials/trial-labels';
import { useWithdrawTrialApplication } from '@/lib/trials/trial-mutations';

import { AddPetLink } from './add-pet-link';
import { hasWinnerActions, WinnerButtons } from './winner-buttons';

interface EventProps {
  event: TrialEventDetail;
}

/** Pins the member's next step, if there is one. */
export function TrialActionBar({ event }: EventProps) {
  const { application } = event;
  if (!application) return <ApplyBar event={event} />;
  if (event.status === 'open') return <WithdrawBar event={event} />;
  if (!hasWinnerActions(application)) return null;
  return (
    <BottomBar>
      <WinnerButtons event={event} application={application} />
    </BottomBar>
  );
}

function ApplyBar({ event }: EventProps) {
  const { t } = useTranslation('trials');
  const navigation = useNavigation();
  const { defaultPet } = useEligiblePets(event.product);
  const ineligibilityMessage = getIneligibilityMessage(event);
  const isPetMissing = event.ineligibilityReason === 'noMatchingPet';
  const petName = ineligibilityMessage ? undefined : defaultPet?.name;
  return (
    <BottomBar>
      {ineligibilityMessage ? (
        <Row gap="sm">
          <Text
            fill
            variant="hint"
            color="textSecondary"
            align={isPetMissing ? undefined : 'center'}
          >
            {ineligibilityMessage}
          </Text>
          {isPetMissing && <AddPetLink species={event.product.species} />}
        </Row>
      ) : null}
      <WriteButton
        label={petName ? t('apply.buttonWithPet', { petName }) : t('apply.button')}
        isDisabled={ineligibilityMessage !== undefined}
        onPress={() => navigation.navigate('TrialApplicationForm', { eventId: event.id })}
      />
    </BottomBar>
  );
}

function WithdrawBar({ event }: EventProps) {
  const { t } = useTranslation('trials');
  const withdrawal = useWithdrawTrialApplication();

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('withdraw.title'),
      message: t('withdraw.message', { date: formatDateTime(event.applyUntil) }),
      confirmLabel: t('withdraw.confirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      withdrawal.mutate(event.id, { onSuccess: () => showToast(t('withdraw.done')) });
  }

  return (
    <BottomBar>
      <WriteButton
        variant="secondary"
        label={t('withdraw.button')}
        isLoading={withdrawal.isPending}
        onPress={confirmWithdrawal}
      />
    </BottomBar>
  );
}
