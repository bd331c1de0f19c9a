import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Form } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { InquiryDetail, InquiryReplyFields } from '@/lib/api/generated/types.gen';
import { showToast } from '@/lib/feedback/toast';
import { MAX_INQUIRY_TEXT_LENGTH, replyFormSchema } from '@/lib/inquiries/inquiry-form-schemas';
import { useAnswerInquiry } from '@/lib/inquiries/inquiry-mutations';

import { ReceivedInquiryCard } from './received-inquiry-card';

export function ReplyForm({ inquiry }: { inquiry: InquiryDetail }) {
  const { t } = useTranslation('inquiries', { keyPrefix: 'reply' });
  const navigation = useNavigation();
  const answerInquiry = useAnswerInquiry(inquiry.id);
  const form = useForm({ resolver: zodResolver(replyFormSchema), defaultValues: { reply: '' } });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function sendReply({ reply }: InquiryReplyFields): Promise<void> {
    await answerInquiry.mutateAsync(reply);
    allowExit();
    navigation.goBack();
    showToast(t('sent'));
  }

  return (
    <Form form={form} submitLabel={t('submit')} onSubmit={sendReply}>
      <ReceivedInquiryCard inquiry={inquiry} />
      <TextField
        control={form.control}
        name="reply"
        label={t('label')}
        hint={t('hint')}
        characterLimit={MAX_INQUIRY_TEXT_LENGTH}
        multiline
      />
    </Form>
  );
}
