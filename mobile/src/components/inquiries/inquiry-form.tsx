import { useTranslation } from 'react-i18next';

import { Form } from '@/components/ui/form';
import { PickerField } from '@/components/ui/picker-field';
import { RestoredDraftNotice } from '@/components/ui/restored-draft-notice';
import { TextField } from '@/components/ui/text-field';
import { useDraftForm } from '@/hooks/use-draft-form';
import { zInquiryCategory } from '@/lib/api/generated/zod.gen';
import { showToast } from '@/lib/feedback/toast';
import {
  inquiryFormSchema,
  type InquiryFormValues,
  MAX_INQUIRY_TEXT_LENGTH,
} from '@/lib/inquiries/inquiry-form-schemas';
import { useCreateInquiry } from '@/lib/inquiries/inquiry-mutations';

import { DeviceInfoCard } from './device-info-card';

const DRAFT_KEY = 'inquiry:new';

export function InquiryForm({ onSent }: { onSent: () => void }) {
  const { t } = useTranslation(['inquiries', 'ui']);
  const createInquiry = useCreateInquiry(DRAFT_KEY);
  const { form, hasDraft, isRestored, discardDraft } = useDraftForm({
    draftKey: DRAFT_KEY,
    schema: inquiryFormSchema,
    defaultValues: { category: '', body: '' },
  });

  async function sendInquiry(values: InquiryFormValues): Promise<void> {
    await createInquiry.mutateAsync(values);
    onSent();
    showToast(t('form.sent'));
  }

  return (
    <Form form={form} submitLabel={t('form.submit')} onSubmit={sendInquiry}>
      {isRestored && <RestoredDraftNotice onDiscard={discardDraft} />}
      <PickerField
        control={form.control}
        name="category"
        label={t('form.category')}
        placeholder={t('form.categoryPlaceholder')}
        options={zInquiryCategory.options.map((value) => ({
          value,
          label: t(`categories.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="body"
        label={t('form.body')}
        placeholder={t('form.bodyPlaceholder')}
        hint={t('form.bodyHint')}
        note={hasDraft ? t('ui:draft.saved') : undefined}
        characterLimit={MAX_INQUIRY_TEXT_LENGTH}
        multiline
      />
      <DeviceInfoCard />
    </Form>
  );
}
