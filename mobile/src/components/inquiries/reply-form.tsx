import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Form } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { InquiryDetail, InquiryReplyFields } from '@/lib/api/generated/types.gen';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';
import { MAX_INQUIRY_TEXT_LENGTH, replyFormSchema } from '@/lib/inquiries/inquiry-form-schemas';
import { useAnswerInquiry } from '@/lib/inquiries/inquiry-mutations';

import { ReceivedInquiryCard } from './received-inquiry-card';

/** `inquiry` follows each refetch. If another moderator answers it, a typed reply stays. */
export function ReplyForm({ inquiry }: { inquiry: InquiryDetail }) {
  const { t } = useTranslation('inquiries', { keyPrefix: 'reply' });
  const navigation = useNavigation();
  const answerInquiry = useAnswerInquiry(inquiry.id);
  const form = useForm({ resolver: zodResolver(replyFormSchema), defaultValues: { reply: '' } });
  const { isDirty, isSubmitting } = form.formState;
  const { allowExit } = useDiscardGuard(isDirty);
  // A live update about this form's own reply can precede the response.
  const isAlreadyAnswered = inquiry.status === 'answered' && !isSubmitting;

  async function sendReply({ reply }: InquiryReplyFields): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
    });
    if (!isConfirmed) return;
    await answerInquiry.mutateAsync(reply);
    allowExit();
    navigation.goBack();
    showToast(t('sent'));
  }

  if (isAlreadyAnswered && !isDirty) {
    return (
      <ScrollContent>
        <Notice tone="success" message={t('alreadyAnswered')} />
        <ReceivedInquiryCard inquiry={inquiry} />
      </ScrollContent>
    );
  }

  return (
    <Form
      form={form}
      submitLabel={t('submit')}
      onSubmit={sendReply}
      isSubmitDisabled={isAlreadyAnswered}
      secondaryAction={isAlreadyAnswered && <Notice tone="caution" message={t('answeredFirst')} />}
    >
      <ReceivedInquiryCard inquiry={inquiry} />
      <TextField
        control={form.control}
        name="reply"
        label={t('label')}
        placeholder={t('placeholder')}
        hint={t('hint')}
        characterLimit={MAX_INQUIRY_TEXT_LENGTH}
        multiline
      />
    </Form>
  );
}
