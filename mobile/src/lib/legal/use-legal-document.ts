import { useQuery } from '@tanstack/react-query';

import { getLegalDocumentOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { LegalDocumentType } from '@/lib/api/generated/types.gen';
import { PERSIST_PUBLIC } from '@/lib/query/persistence';

export function useLegalDocument(type: LegalDocumentType) {
  return useQuery({ ...getLegalDocumentOptions({ path: { type } }), ...PERSIST_PUBLIC });
}
