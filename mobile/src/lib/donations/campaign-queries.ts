import { useQuery } from '@tanstack/react-query';

import {
  getCampaignOptions,
  listCampaignsQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { listCampaigns } from '@/lib/api/generated/sdk.gen';
import type { CampaignStatus } from '@/lib/api/generated/types.gen';
import { usePagedQuery } from '@/lib/query/use-paged-query';

export function useCampaigns(status: CampaignStatus) {
  return usePagedQuery({
    queryKey: listCampaignsQueryKey({ query: { status } }),
    fetchPage: (cursor, signal) => listCampaigns({ query: { status, cursor }, signal }),
  });
}

export function useCampaign(campaignId: string) {
  return useQuery(getCampaignOptions({ path: { id: campaignId } }));
}
