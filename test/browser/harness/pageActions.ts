import {readFile} from 'node:fs/promises';
import type {Locator, Page} from 'playwright-core';

export function fillField(
  scope: Page | Locator,
  label: string,
  text: string,
): Promise<void> {
  return scope.getByLabel(label, {exact: true}).fill(text);
}

export function pressButton(
  scope: Page | Locator,
  name: string,
): Promise<void> {
  return scope.getByRole('button', {name, exact: true}).click();
}

/** Waits for the element, and returns its visible text with single spaces. */
export async function readText(locator: Locator): Promise<string> {
  return (await locator.innerText()).replace(/\s+/g, ' ').trim();
}

export async function downloadBytes(
  page: Page,
  click: () => Promise<void>,
): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    click(),
  ]);
  return readFile(await download.path());
}
