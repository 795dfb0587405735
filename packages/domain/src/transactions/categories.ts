import { localized, type Localized } from '../common/locale';

type CategoryKind = 'income' | 'expense' | 'transfer';

interface Category {
  kind: CategoryKind;
  name: Localized;
}

export const CATEGORIES = {
  pay: { kind: 'income', name: localized('Pay', 'Paie') },
  other_income: { kind: 'income', name: localized('Other income', 'Autres revenus') },
  housing: { kind: 'expense', name: localized('Housing', 'Logement') },
  bills: { kind: 'expense', name: localized('Bills', 'Factures') },
  groceries: { kind: 'expense', name: localized('Groceries', 'Épicerie') },
  dining: { kind: 'expense', name: localized('Dining', 'Restaurants') },
  coffee: { kind: 'expense', name: localized('Coffee', 'Café') },
  transport: { kind: 'expense', name: localized('Transport', 'Transport') },
  health: { kind: 'expense', name: localized('Health', 'Santé') },
  shopping: { kind: 'expense', name: localized('Shopping', 'Magasinage') },
  leisure: { kind: 'expense', name: localized('Fun and travel', 'Loisirs et voyages') },
  debt: { kind: 'expense', name: localized('Loans and cards', 'Prêts et cartes') },
  other: { kind: 'expense', name: localized('Other', 'Autres dépenses') },
  transfer: { kind: 'transfer', name: localized('Transfer', 'Virement') },
} as const satisfies Record<string, Category>;

export type CategoryId = keyof typeof CATEGORIES;

export const CATEGORY_IDS = Object.keys(CATEGORIES) as CategoryId[];

export function kindOf(categoryId: CategoryId): CategoryKind {
  return CATEGORIES[categoryId].kind;
}

export const EXPENSE_CATEGORY_IDS = CATEGORY_IDS.filter((id) => kindOf(id) === 'expense');
