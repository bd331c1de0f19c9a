import { z } from 'zod';

import { zInquiryCategory } from '@/lib/api/generated/zod.gen';
import { buildTextSchema } from '@/lib/forms/field-schemas';
import { i18n } from '@/lib/i18n/i18n';

export const MAX_INQUIRY_TEXT_LENGTH = 2000;

export const inquiryFormSchema = z.object({
  category: z
    .string()
    .pipe(z.enum(zInquiryCategory.options, i18n.t('inquiries:form.categoryRequired'))),
  body: buildTextSchema(1, MAX_INQUIRY_TEXT_LENGTH),
});

export type InquiryFormValues = z.output<typeof inquiryFormSchema>;

export const replyFormSchema = z.object({ reply: buildTextSchema(1, MAX_INQUIRY_TEXT_LENGTH) });
