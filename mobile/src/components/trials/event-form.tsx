import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useEditConflict } from '@/components/moderator/use-edit-conflict';
import { ProductRow } from '@/components/products/product-row';
import { DateField } from '@/components/ui/date-field';
import { Form } from '@/components/ui/form';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { ModeratorTrialEvent } from '@/lib/api/generated/types.gen';
import { showToast } from '@/lib/feedback/toast';
import {
  buildTrialEventFormSchema,
  buildTrialEventFormValues,
  MAX_TITLE_LENGTH,
  type TrialEventOutput,
} from '@/lib/trials/trial-event-form-schema';
import { useSaveTrialEvent } from '@/lib/trials/trial-mutations';

import { EventProductField } from './event-product-field';
import { EventWeekField } from './event-week-field';

const NUMBER_FIELD_NAMES = ['slots', 'reviewDueDays'] as const;
const DATE_FIELD_NAMES = ['applyUntil', 'announceAt'] as const;

interface EventFormProps {
  /** Follows each refetch. Without it the form creates a draft. */
  latestEvent?: ModeratorTrialEvent;
  onSaved: (eventId: string) => void;
}

export function EventForm({ latestEvent, onSaved }: EventFormProps) {
  const { t } = useTranslation(['trials', 'common']);
  const form = useForm({
    resolver: zodResolver(buildTrialEventFormSchema()),
    defaultValues: buildTrialEventFormValues(latestEvent),
  });
  const { editedRecord: event, conflictProps } = useEditConflict(
    form,
    latestEvent,
    buildTrialEventFormValues,
  );
  const saveEvent = useSaveTrialEvent(event);
  const { control } = form;
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  const numberFieldStyle = { flexGrow: 1, flexBasis: useHasLargeText() ? '100%' : '40%' } as const;
  const isDraft = !event || event.status === 'draft';
  const isOpen = event?.status === 'open';

  async function submitEvent(fields: TrialEventOutput): Promise<void> {
    const savedEvent = await saveEvent.mutateAsync(fields);
    allowExit();
    onSaved(savedEvent.id);
    showToast(t('editor.saved'));
  }

  return (
    <Form
      form={form}
      submitLabel={t(isDraft ? 'editor.saveDraft' : 'common:actions.save')}
      onSubmit={submitEvent}
      {...conflictProps}
    >
      {isOpen && <Notice message={t('editor.openNotice')} />}
      {isOpen ? <ProductRow product={event.product} /> : <EventProductField form={form} />}
      <TextField
        control={control}
        name="title"
        label={t('editor.title')}
        characterLimit={MAX_TITLE_LENGTH}
        returnKeyType="next"
      />
      <Row wrap gap="md" align="flex-start">
        {NUMBER_FIELD_NAMES.map((name) => (
          <Column key={name} style={numberFieldStyle}>
            <TextField
              control={control}
              name={name}
              label={t(`editor.${name}`)}
              inputMode="numeric"
              returnKeyType="done"
            />
          </Column>
        ))}
      </Row>
      {!isOpen && <EventWeekField form={form} savedWeekStart={event?.weekStart} />}
      {DATE_FIELD_NAMES.map((name) => (
        <DateField
          key={name}
          control={control}
          name={name}
          mode="datetime"
          label={t(`editor.${name}`)}
          placeholder={t('editor.datePlaceholder')}
        />
      ))}
      <TextField
        control={control}
        name="conditions"
        label={t('editor.conditions')}
        hint={t('editor.conditionsHint')}
        multiline
      />
    </Form>
  );
}
