import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';

export async function openContactsTab(page: Page) {
  await page.getByRole('tab', { name: 'Contacts' }).click();
}

export async function openContact(page: Page, name: string) {
  await openContactsTab(page);
  await page.getByRole('searchbox', { name: 'Search name, number or note' }).fill(name);
  await expect(page.getByText('1 contact', { exact: true })).toBeVisible();
  await page.getByRole('button', { name }).click();
}

/** Opens an import from a Contacts tab that is not empty. */
export async function openImport(page: Page, sourceName: 'phone' | 'Square') {
  await openContactsTab(page);
  await expect(page.getByRole('button', { name: 'Sort: Name' })).toBeVisible();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('button', { name: `Import from ${sourceName}` }).click();
}

export async function answerSquareConsent(page: Page, answer: 'Allow' | 'Deny') {
  await page
    .getByTitle('Authorization')
    .contentFrame()
    .getByRole('button', { name: answer })
    .click();
}

export async function openBlockedNumbers(page: Page) {
  await page.getByRole('tab', { name: 'Business' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await page.getByRole('button', { name: /^Blocked numbers/ }).click();
}

export async function expectImportCounts(
  page: Page,
  counts: Record<'added' | 'merged' | 'skipped', number>,
) {
  for (const [outcome, count] of Object.entries(counts)) {
    await expect(page.getByLabel(`${count} ${outcome}`, { exact: true })).toBeVisible();
  }
}
