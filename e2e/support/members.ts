import { randomUUID } from 'node:crypto';

import type {
  Account,
  BreedList,
  PetDetail,
  PetFields,
  SignInResult,
} from '@/lib/api/generated/types.gen';

import { type ApiClient, createApiClient } from './api-client';

export const MEMBER_EMAIL = 'member@example.com';
export const MODERATOR_EMAIL = 'moderator@example.com';

export interface Member extends ApiClient {
  token: string;
  account: Account;
}

export function generateEmail(): string {
  return `owner-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in through the dev API, which creates the account if `email` is new. */
export async function createMember(email = generateEmail()): Promise<Member> {
  const { token, user } = await createApiClient().post<SignInResult>('/dev/sign-in', { email });
  return { ...createApiClient(token), token, account: user };
}

/** By default an adult dog named Mochi, of the first listed breed. */
export async function createPet(
  owner: Member,
  fields: Partial<PetFields> = {},
): Promise<PetDetail> {
  const species = fields.species ?? 'dog';
  const breeds = await owner.get<BreedList>(`/breeds?species=${species}`);
  return owner.post('/pets', {
    name: 'Mochi',
    species,
    breedId: breeds.items[0]?.id,
    birthDate: `${new Date().getFullYear() - 3}-01-01`,
    ...fields,
  });
}
