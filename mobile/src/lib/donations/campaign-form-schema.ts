import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { DONATION_STEP } from '@/constants/donations';
import type { CampaignSummary } from '@/lib/api/generated/types.gen';
import { buildIntegerSchema, buildTextSchema } from '@/lib/forms/field-schemas';
import { i18n } from '@/lib/i18n/i18n';

export const CAMPAIGN_CHARACTER_LIMITS = { title: 60, shelterName: 60, shelterDescription: 2000 };
const MAX_GOAL_POINTS = 100_000_000;

/** An ended campaign may keep `storedEndsAt`; any other end must be in the future. */
export function buildCampaignFormSchema(storedEndsAt: string | undefined) {
  return z.object({
    title: buildTextSchema(1, CAMPAIGN_CHARACTER_LIMITS.title),
    shelterName: buildTextSchema(1, CAMPAIGN_CHARACTER_LIMITS.shelterName),
    shelterDescription: buildTextSchema(1, CAMPAIGN_CHARACTER_LIMITS.shelterDescription),
    goalPoints: buildIntegerSchema(DONATION_STEP, MAX_GOAL_POINTS).refine(
      (points) => points % DONATION_STEP === 0,
      i18n.t('donations:form.invalidGoal', { step: DONATION_STEP }),
    ),
    endsAt: z
      .string()
      .refine(
        (endsAt) => endsAt === storedEndsAt || isFuture(parseISO(endsAt)),
        i18n.t('donations:form.invalidEnd'),
      ),
    photoUrls: z.array(z.string()),
  });
}

type CampaignFormSchema = ReturnType<typeof buildCampaignFormSchema>;
export type CampaignFormValues = z.input<CampaignFormSchema>;
export type CampaignFormOutput = z.output<CampaignFormSchema>;

export function buildCampaignFormValues(campaign: CampaignSummary | undefined): CampaignFormValues {
  return {
    title: campaign?.title ?? '',
    shelterName: campaign?.shelterName ?? '',
    shelterDescription: campaign?.shelterDescription ?? '',
    goalPoints: campaign?.goalPoints.toString() ?? '',
    endsAt: campaign?.endsAt ?? '',
    photoUrls: campaign?.photoUrl ? [campaign.photoUrl] : [],
  };
}
