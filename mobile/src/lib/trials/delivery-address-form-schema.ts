import { z } from 'zod';

import type { DeliveryAddressDetail } from '@/lib/api/generated/types.gen';
import { buildTextSchema } from '@/lib/forms/field-schemas';

const MAX_LINE_LENGTH = 100;
const MAX_POSTAL_CODE_LENGTH = 12;
const MAX_PHONE_NUMBER_LENGTH = 30;

export function buildDeliveryAddressFormSchema() {
  return z.object({
    recipientName: buildTextSchema(1, MAX_LINE_LENGTH),
    street: buildTextSchema(1, MAX_LINE_LENGTH),
    unit: buildTextSchema(0, MAX_LINE_LENGTH),
    city: buildTextSchema(1, MAX_LINE_LENGTH),
    region: buildTextSchema(0, MAX_LINE_LENGTH),
    postalCode: buildTextSchema(1, MAX_POSTAL_CODE_LENGTH),
    phoneNumber: buildTextSchema(0, MAX_PHONE_NUMBER_LENGTH),
  });
}

export function buildDeliveryAddressFormValues(
  address: DeliveryAddressDetail | null,
): Record<keyof DeliveryAddressDetail, string> {
  return {
    recipientName: address?.recipientName ?? '',
    street: address?.street ?? '',
    unit: address?.unit ?? '',
    city: address?.city ?? '',
    region: address?.region ?? '',
    postalCode: address?.postalCode ?? '',
    phoneNumber: address?.phoneNumber ?? '',
  };
}
