import type { Account, PetDetail } from '@/lib/api/generated/types.gen';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: '1',
    email: 'sam@example.com',
    nickname: 'Sam',
    photoUrl: null,
    role: 'member',
    pointBalance: 0,
    suspended: false,
    createdAt: '2025-01-06T09:00:00Z',
    ...overrides,
  };
}

export function buildPet(overrides: Partial<PetDetail> = {}): PetDetail {
  return {
    id: '1',
    name: 'Mochi',
    species: 'dog',
    breedId: '10',
    breedName: 'Shiba Inu',
    birthDate: '2022-01-06',
    ageGroup: 'adult',
    weightKg: 10,
    neutered: true,
    avoidedAllergens: [],
    photoUrl: null,
    ...overrides,
  };
}
