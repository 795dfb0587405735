import type { Placing } from './rule';

export const PAY: Placing = ['pay', 'pay'];
export const FEE: Placing = ['bills', 'fee'];
export const SAVINGS: Placing = ['transfer', 'own_savings'];
export const TRANSFER: Placing = ['transfer', 'bank_transfer'];
export const BORROWING: Placing = ['transfer', 'borrowing'];
export const WALLET: Placing = ['transfer', 'wallet'];
export const UNLINKED_CARD: Placing = ['debt', 'unlinked_card'];
export const TO_PERSON: Placing = ['other', 'to_person'];
export const FROM_PERSON: Placing = ['other_income', 'from_person'];
