import { z } from 'zod';

import { zBoard } from '@/lib/api/generated/zod.gen';
import { buildTextSchema } from '@/lib/forms/field-schemas';

export const MAX_POST_TITLE_LENGTH = 60;
export const MAX_POST_BODY_LENGTH = 5000;
export const MAX_POST_PHOTO_COUNT = 10;
export const MAX_COMMENT_LENGTH = 500;

export const postFormSchema = z.object({
  board: zBoard,
  title: buildTextSchema(1, MAX_POST_TITLE_LENGTH),
  body: buildTextSchema(1, MAX_POST_BODY_LENGTH),
  photoUrls: z.array(z.string()),
});

export type PostFormValues = z.output<typeof postFormSchema>;

export const commentFormSchema = z.object({ body: buildTextSchema(1, MAX_COMMENT_LENGTH) });
