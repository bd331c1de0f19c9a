import { getLocales } from 'expo-localization';

export interface Helpline {
  name: string;
  regionCode: 'US' | 'GB';
  phoneNumber: string;
  telephoneUrl: string;
}

const HELPLINES: Helpline[] = [
  {
    name: 'ASPCA Poison Control',
    regionCode: 'US',
    phoneNumber: '888-426-4435',
    telephoneUrl: 'tel:+18884264435',
  },
  {
    name: 'Pet Poison Helpline',
    regionCode: 'US',
    phoneNumber: '855-764-7661',
    telephoneUrl: 'tel:+18557647661',
  },
  {
    name: 'Animal PoisonLine',
    regionCode: 'GB',
    phoneNumber: '01202 509000',
    telephoneUrl: 'tel:+441202509000',
  },
];

export function listLocalHelplines(): Helpline[] {
  return HELPLINES.filter((helpline) => helpline.regionCode === getLocales()[0].regionCode);
}

/** Local helplines come first. The rest stay listed because the region setting can be wrong. */
export function listHelplines(): Helpline[] {
  return [...new Set([...listLocalHelplines(), ...HELPLINES])];
}
