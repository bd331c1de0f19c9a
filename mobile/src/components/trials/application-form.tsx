import { zodResolver } from '@hookform/resolvers/zod';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PetChips } from '@/components/pets/pet-chips';
import { PetFitNotices } from '@/components/products/pet-fit-notices';
import { ProductRow } from '@/components/products/product-row';
import { Form } from '@/components/ui/form';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { TrialEventDetail } from '@/lib/api/generated/types.gen';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast';
import { useEligiblePets } from '@/lib/pets/use-eligible-pets';
import { selectPet } from '@/lib/pets/use-selected-pet';
import { buildTextSchema } from '@/lib/forms/field-schemas';
import { formatDate, formatDateTime } from '@/lib/text/format-date';
import { getIneligibilityMessage } from '@/lib/trials/trial-labels';
import { useCreateTrialApplication } from '@/lib/trials/trial-mutations';

import { AddPetLink } from './add-pet-link';

const MAX_MESSAGE_LENGTH = 300;

interface ApplicationFormProps {
  event: TrialEventDetail;
  onSaved: () => void;
}

export function ApplicationForm({ event, onSaved }: ApplicationFormProps) {
  const { t } = useTranslation('trials');
  const { pets, defaultPet: pet } = useEligiblePets(event.product);
  const createApplication = useCreateTrialApplication(event.id);
  const form = useForm({
    resolver: zodResolver(z.object({ message: buildTextSchema(0, MAX_MESSAGE_LENGTH) })),
    defaultValues: { message: '' },
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  // While the screen closes, the refetched event already contains the new application.
  const ineligibilityMessage = createApplication.data ? undefined : getIneligibilityMessage(event);

  async function submitApplication({ message }: { message: string }): Promise<void> {
    if (!pet) return;
    await createApplication.mutateAsync({ petId: pet.id, message });
    allowExit();
    onSaved();
    playSuccessHaptic();
    showToast(t('apply.done'));
  }

  return (
    <Form
      form={form}
      submitLabel={t('apply.submit')}
      isSubmitDisabled={!pet || ineligibilityMessage !== undefined}
      onSubmit={submitApplication}
    >
      <ProductRow product={event.product} />
      {ineligibilityMessage ? <Notice tone="caution" message={ineligibilityMessage} /> : null}
      <Column>
        <Row gap="sm">
          <Text variant="label" fill>
            {t('apply.pet')}
          </Text>
          <AddPetLink species={event.product.species} />
        </Row>
        <Column gap="sm">
          <PetChips wrap pets={pets} value={pet?.id} onChange={selectPet} />
          {pet && <PetFitNotices product={event.product} pet={pet} />}
        </Column>
      </Column>
      <TextField
        control={form.control}
        name="message"
        label={t('apply.message')}
        placeholder={t('apply.messagePlaceholder')}
        hint={t('apply.messageHint')}
        characterLimit={MAX_MESSAGE_LENGTH}
        multiline
      />
      <Notice
        tone="neutral"
        icon={CalendarClock}
        title={t('apply.commitmentTitle', { date: formatDate(event.reviewDueAt) })}
        message={t('apply.commitmentMessage', { deadline: formatDateTime(event.applyUntil) })}
      />
    </Form>
  );
}
