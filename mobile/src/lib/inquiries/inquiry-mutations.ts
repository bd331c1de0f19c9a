import { answerInquiry, createInquiry } from '@/lib/api/generated/sdk.gen';
import { DEVICE_INFO } from '@/lib/device/device-info';
import { INVALIDATED_OPERATIONS } from '@/lib/live-updates/invalidated-operations';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

import type { InquiryFormValues } from './inquiry-form-schemas';

const INQUIRY_OPERATIONS = [...INVALIDATED_OPERATIONS.inquiryQueue, 'listOwnInquiries'] as const;

export function useCreateInquiry(draftKey: string) {
  return useWriteMutation({
    sendRequest: (values: InquiryFormValues, headers) =>
      createInquiry({ body: { ...values, deviceInfo: DEVICE_INFO }, headers }),
    invalidates: INQUIRY_OPERATIONS,
    draftKey,
  });
}

export function useAnswerInquiry(id: string) {
  return useWriteMutation({
    sendRequest: (reply: string) => answerInquiry({ path: { id }, body: { reply } }),
    invalidates: INQUIRY_OPERATIONS,
  });
}
