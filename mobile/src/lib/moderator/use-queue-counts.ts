import { useQuery } from '@tanstack/react-query';

import { getQueueCountsOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export function useQueueCounts() {
  return useQuery(getQueueCountsOptions());
}
