import { getCampaignOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import {
  createCampaign,
  createDonation,
  endCampaign,
  updateCampaign,
} from '@/lib/api/generated/sdk.gen';
import type { CampaignSummary } from '@/lib/api/generated/types.gen';
import { INVALIDATED_OPERATIONS } from '@/lib/live-updates/invalidated-operations';
import { uploadPhotos } from '@/lib/media/upload-photos';
import { queryClient } from '@/lib/query/query-client';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

import type { CampaignFormOutput } from './campaign-form-schema';

export function useCreateDonation(campaignId: string) {
  return useWriteMutation({
    sendRequest: (amount: number, headers) =>
      createDonation({ body: { campaignId, amount }, headers }),
    invalidates: [...INVALIDATED_OPERATIONS.campaign, ...INVALIDATED_OPERATIONS.points],
  });
}

/** Closing the editor cancels the refetch, and a reopened editor starts from the cached version. */
function updateCachedCampaign(savedCampaign: CampaignSummary): void {
  queryClient.setQueryData(
    getCampaignOptions({ path: { id: savedCampaign.id } }).queryKey,
    (campaign) => campaign && { ...campaign, ...savedCampaign },
  );
}

/** Updates the given version of `campaign`, or creates a campaign when it is undefined. */
export function useSaveCampaign(campaign: CampaignSummary | undefined) {
  return useWriteMutation({
    sendRequest: async ({ photoUrls, ...fields }: CampaignFormOutput, headers) => {
      const [photoUrl = null] = await uploadPhotos(photoUrls);
      const body = { ...fields, photoUrl };
      return campaign
        ? updateCampaign({
            path: { id: campaign.id },
            body: { ...body, version: campaign.version },
          })
        : createCampaign({ body, headers });
    },
    invalidates: INVALIDATED_OPERATIONS.campaign,
    onSuccess: updateCachedCampaign,
  });
}

export function useEndCampaign() {
  return useWriteMutation({
    sendRequest: (id: string) => endCampaign({ path: { id } }),
    invalidates: INVALIDATED_OPERATIONS.campaign,
    onSuccess: updateCachedCampaign,
  });
}
