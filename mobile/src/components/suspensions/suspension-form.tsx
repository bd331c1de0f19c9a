import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useDraftForm } from '@/hooks/use-draft-form';
import type { MemberSummary, SuspensionFields } from '@/lib/api/generated/types.gen';
import { MAX_REASON_LENGTH, suspensionFormSchema } from '@/lib/suspensions/suspension-form-schema';
import { useSuspendMember } from '@/lib/suspensions/use-suspensions';

interface SuspensionFormProps {
  member: MemberSummary;
  onSuspended: () => void;
}

export function SuspensionForm({ member, onSuspended }: SuspensionFormProps) {
  const { t } = useTranslation('moderator', { keyPrefix: 'members' });
  // A swipe closes the sheet without a question, so the reason is kept as a draft.
  const draftKey = `suspension:${member.id}`;
  const { form } = useDraftForm({
    draftKey,
    schema: suspensionFormSchema,
    defaultValues: { reason: '' },
  });
  const suspendMember = useSuspendMember(member, draftKey);

  async function submitSuspension(fields: SuspensionFields): Promise<void> {
    await suspendMember.mutateAsync(fields);
    onSuspended();
  }

  return (
    <>
      <Text color="textSecondary">{t('suspendMessage')}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('reason')}
        placeholder={t('reasonPlaceholder')}
        hint={t('reasonHint')}
        characterLimit={MAX_REASON_LENGTH}
        multiline
      />
      <SubmitButton
        isDestructive
        form={form}
        submitLabel={t('suspendSubmit')}
        onSubmit={submitSuspension}
      />
    </>
  );
}
