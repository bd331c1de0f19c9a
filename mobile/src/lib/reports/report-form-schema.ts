import { z } from 'zod';

import { zReportReason } from '@/lib/api/generated/zod.gen';
import { buildTextSchema } from '@/lib/forms/field-schemas';
import { i18n } from '@/lib/i18n/i18n';

export const MAX_REPORT_DETAIL_LENGTH = 300;

export const reportFormSchema = z.object({
  reason: z.enum(zReportReason.options, i18n.t('reports:form.reasonRequired')),
  detail: buildTextSchema(0, MAX_REPORT_DETAIL_LENGTH),
});
