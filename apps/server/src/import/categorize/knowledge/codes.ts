import type { CategoryId } from '@savings-rate/domain/transactions/categories';

export type ByCategory = Partial<Record<CategoryId, string>>;

/** Merchant category codes (ISO 18245). A later line overrides an earlier one's range. */
export const MERCHANT_CODES: ByCategory = {
  shopping: `5013-5262, 5309-5399, 5611-5699, 5712-5735, 5931-5950, 5961-5973, 5977-5978, 5992-5999, 7296, 7622-7641`,
  leisure: `3000-3299, 3501-3999, 4411, 4457-4468, 4511, 4582, 4722, 5815-5818, 7011-7033, 7829-7999`,
  transport: `3351-3500, 4011, 4111-4112, 4121, 4131, 4784, 4789, 5511-5599, 5552, 7511-7549`,
  housing: `780, 1520-1799, 6513, 7217, 7342, 7349, 7623`,
  bills: `4812-4821, 4899-4900, 5960, 5968, 5983, 6300, 7372`,
  groceries: `5300, 5411-5451, 5499, 5921`,
  dining: `5462, 5811-5814`,
  health: `4119, 5047, 5122, 5912, 5975-5976, 7230, 7297-7298, 7997, 8011-8099`,
  other: `742, 4214-4225, 7210-7216, 7221, 7251-7278, 7299, 8111, 8211-8699, 8911-8999, 9211-9402`,
};

/**
 * Words of the categories that banks and aggregators give. The last one found wins, since the narrower
 * part comes last: "Merchandise & Supplies-Groceries".
 */
export const PROVIDER_CATEGORIES: ByCategory = {
  pay: `paycheck, payroll, wages, salary, salaire, paie`,
  other_income: `income, revenus, revenu`,
  housing: `rent, mortgage, home, housing, logement, loyer, habitation, maison, hypotheque`,
  bills: `bills, bill payment, utilities, utility, phone, cable, internet, telephone, communications, insurance,
    gas and electricity, factures, services publics, assurance, assurances, electricite, cellulaire`,
  groceries: `groceries, grocery, supermarket, supermarkets, warehouse clubs, wholesale stores, liquor, epicerie,
    alimentation`,
  dining: `dining, restaurant, restaurants, food and drink, fast food, bar, bars, bar & cafe, restauration`,
  coffee: `coffee, coffee shops, cafe, cafes`,
  transport: `gas, gasoline, fuel, automotive, auto, transport, transportation, transit, parking, taxis, tolls,
    essence, stationnement`,
  health: `health, health care, healthcare, medical, pharmacy, pharmacies, drug store, wellness, fitness, sante,
    pharmacie, personal care`,
  shopping: `shopping, shops, merchandise, department stores, clothing, electronics, furniture, retail,
    internet purchase, magasinage, vetements, achats, home improvement, hardware`,
  leisure: `entertainment, travel, airfare, airline, airlines, lodging, hotel, hotels, recreation, loisirs,
    divertissement, voyage, voyages, sorties`,
  debt: `loan, loans, loan payments, pret, prets`,
  transfer: `transfer, transfers, transfer in, transfer out, transfert, virement`,
};
