import type { FrameLocator, Page } from 'playwright-core';

/** A string must be the button's whole name. A sheet or dialog comes last in the page, so its button wins. */
export async function press(scope: Page | FrameLocator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).last().click();
}

/** Opens a sheet by its button, and picks one of its choices. */
export async function choose(page: Page, button: string | RegExp, choice: string | RegExp): Promise<void> {
  await press(page, button);
  await page.getByRole('radio', { name: choice }).click();
}
