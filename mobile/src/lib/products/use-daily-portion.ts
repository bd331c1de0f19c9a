import { useQuery } from '@tanstack/react-query';

import { getDailyPortionOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { PetDetail } from '@/lib/api/generated/types.gen';
import { PERSIST_PRIVATE } from '@/lib/query/persistence';

export function useDailyPortion(productId: string, pet: PetDetail) {
  const { species, birthDate, weightKg, neutered } = pet;
  return useQuery({
    ...getDailyPortionOptions({
      path: { id: productId },
      query: { species, birthDate, weightKg, neutered },
    }),
    ...PERSIST_PRIVATE,
  });
}
