import type { CampaignSummary } from '@/lib/api/generated/types.gen';

import { createMember, type Member, MODERATOR_EMAIL } from './members';
import { createReview } from './reviews';

const DOG_PRODUCT_IDS = ['22', '24', '26'];

export async function createCampaign(): Promise<CampaignSummary> {
  const moderator = await createMember(MODERATOR_EMAIL);
  return moderator.post('/moderator/campaigns', {
    title: 'Blankets for the kennels',
    shelterName: 'Birch Hill Shelter',
    shelterDescription: 'Home to 12 dogs.',
    goalPoints: 1000,
    endsAt: '2100-01-01T00:00:00Z',
  });
}

export async function earn150Points(member: Member): Promise<void> {
  for (const productId of DOG_PRODUCT_IDS) await createReview(member, productId);
}
