import type {
  DeliveryAddressDetail,
  ModeratorTrialEvent,
  TrialApplicant,
  TrialApplicationDetail,
  TrialEventDetail,
} from '@/lib/api/generated/types.gen';

import { buildProductSummary } from './product-builders';

export const DELIVERY_ADDRESS: DeliveryAddressDetail = {
  recipientName: 'Sam Rivera',
  street: '18 Maple Lane',
  unit: null,
  city: 'Portland',
  region: 'OR',
  postalCode: '97205',
  phoneNumber: null,
};

/** Local noon on `day` of March 2099, so that formatted dates hold in any time zone. */
export function buildMarchTimestamp(day: number): string {
  return new Date(2099, 2, day, 12).toISOString();
}

export function buildTrialEvent(overrides: Partial<TrialEventDetail> = {}): TrialEventDetail {
  return {
    id: '7',
    productId: '1',
    product: buildProductSummary(),
    title: 'Try Northpaw Salmon',
    conditions: ['One bag per winner'],
    status: 'open',
    slots: 20,
    applicantCount: 143,
    weekStart: '2099-03-02',
    applyUntil: buildMarchTimestamp(8),
    announceAt: buildMarchTimestamp(9),
    reviewDueDays: 14,
    reviewDueAt: buildMarchTimestamp(23),
    application: null,
    ineligibilityReason: null,
    remainingBarredEventCount: 0,
    ...overrides,
  };
}

export function buildModeratorTrialEvent(
  overrides: Partial<ModeratorTrialEvent> = {},
): ModeratorTrialEvent {
  return { ...buildTrialEvent(), version: 2, winnerCount: null, ...overrides };
}

export function buildTrialApplication(
  overrides: Partial<TrialApplicationDetail> = {},
): TrialApplicationDetail {
  return {
    id: '30',
    eventId: '7',
    petId: '1',
    petName: 'Mochi',
    message: null,
    status: 'applied',
    createdAt: buildMarchTimestamp(3),
    reviewDueAt: null,
    reviewedAt: null,
    acceptsDeliveryAddress: false,
    deliveryAddress: null,
    ...overrides,
  };
}

export function buildWonApplication(
  overrides: Partial<TrialApplicationDetail> = {},
): TrialApplicationDetail {
  return buildTrialApplication({
    status: 'selected',
    acceptsDeliveryAddress: true,
    reviewDueAt: buildMarchTimestamp(23),
    ...overrides,
  });
}

export function buildTrialApplicant(application: TrialApplicationDetail): TrialApplicant {
  return {
    ...application,
    user: { id: '2', nickname: 'Alex', photoUrl: null },
    breedName: 'Shiba Inu',
  };
}
