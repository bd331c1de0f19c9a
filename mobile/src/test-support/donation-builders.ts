import { addDays } from 'date-fns/addDays';

import type { CampaignDetail } from '@/lib/api/generated/types.gen';

export function buildCampaign(overrides: Partial<CampaignDetail> = {}): CampaignDetail {
  return {
    id: '1',
    title: 'Winter meals',
    shelterName: 'Maple Lane Shelter',
    shelterDescription: 'Home to 60 dogs.',
    photoUrl: null,
    goalPoints: 50_000,
    raisedPoints: 34_200,
    donorCount: 41,
    endsAt: addDays(new Date(), 12).toISOString(),
    status: 'active',
    version: 1,
    myDonatedPoints: 0,
    ...overrides,
  };
}
