/** Where the server offers each part of a user's data as CSV. */
export const EXPORT_PATHS = {
  transactions: '/export.csv',
  goals: '/export/goals.csv',
  contributions: '/export/contributions.csv',
  budget: '/export/budget.csv',
} as const;

export type ExportName = keyof typeof EXPORT_PATHS;

export const EXPORT_NAMES = Object.keys(EXPORT_PATHS) as ExportName[];

export function exportFileName(name: ExportName): string {
  return `savings-rate-${name}.csv`;
}
