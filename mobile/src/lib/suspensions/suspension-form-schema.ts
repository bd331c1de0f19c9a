import { z } from 'zod';

import { buildTextSchema } from '@/lib/forms/field-schemas';

export const MAX_REASON_LENGTH = 200;

export const suspensionFormSchema = z.object({ reason: buildTextSchema(1, MAX_REASON_LENGTH) });
