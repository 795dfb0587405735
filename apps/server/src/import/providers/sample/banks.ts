import { CANADIAN_HOUSEHOLD } from './canada';
import type { SampleHousehold } from './household';
import { US_HOUSEHOLD } from './us';

export const SAMPLE_BANK_IDS = ['us', 'ca'] as const;
export type SampleBankId = (typeof SAMPLE_BANK_IDS)[number];

export const SAMPLE_BANKS: Readonly<Record<SampleBankId, SampleHousehold>> = {
  us: US_HOUSEHOLD,
  ca: CANADIAN_HOUSEHOLD,
};
