import type { FrameLocator, Page } from 'playwright-core';
import { press } from './press';

export interface TextFile {
  name: string;
  text: string;
}

/** With `CARD_FILE`, October 2026: pay of 5,000, spending of 4,000, and a card payment between them. */
export const CHECKING_FILE: TextFile = {
  name: 'checking.csv',
  text: `Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
DEBIT,10/27/2026,Payment to Chase card ending in 4242 10/27,-700.00,LOAN_PMT,2300.00,,
DEBIT,10/05/2026,ALDER COURT APARTMENTS RENT,-3000.00,ACH_DEBIT,3000.00,,
CREDIT,10/01/2026,LARKSPUR LABS PAYROLL PPD ID: 9004417,5000.00,ACH_CREDIT,6000.00,,`,
};

export const CARD_FILE: TextFile = {
  name: 'card.csv',
  text: `Transaction Date,Post Date,Description,Category,Type,Amount,Memo
10/27/2026,10/28/2026,Payment Thank You-Mobile,,Payment,700.00,
10/14/2026,10/15/2026,BEST BUY #0450,Shopping,Sale,-820.00,
10/03/2026,10/04/2026,SAFEWAY #1612,Groceries,Sale,-180.00,`,
};

/** Presses the link page's button and picks files in the dialog that it opens. */
export async function chooseFiles(
  page: Page,
  files: TextFile[],
  scope: Page | FrameLocator = page,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(scope, /^(Choose files|Choisir des fichiers)$/),
  ]);
  await chooser.setFiles(
    files.map(({ name, text }) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) })),
  );
}
