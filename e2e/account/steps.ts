import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Simulator } from '../support/Simulator';

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

async function requestCode(page: Page, email: string) {
  await page.getByRole('button', { name: 'Continue with e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function enterMailedCode(page: Page, simulator: Simulator, email: string) {
  const codeInput = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeInput).toBeVisible();
  const [latestMail] = await simulator.listMail(email);
  await codeInput.fill(latestMail?.subject.match(/\d{6}/)?.[0] ?? '');
}

export async function signIn(page: Page, simulator: Simulator, email: string) {
  await requestCode(page, email);
  await enterMailedCode(page, simulator, email);
}

export async function registerBusiness(page: Page) {
  await page.getByRole('textbox', { name: 'Legal name' }).fill('Harbor Plumbing LLC');
  await page.getByRole('radio', { name: 'LLC' }).click();
  await page.getByRole('button', { name: 'State or region' }).click();
  await page.getByRole('radio', { name: 'California' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Selects the first number that a search for `area` offers. */
export async function reserveNumber(page: Page, area: string) {
  await page.getByRole('searchbox', { name: 'Area code or city' }).fill(area);
  await page
    .getByRole('radiogroup', { name: `Available in ${area}` })
    .getByRole('radio')
    .first()
    .click();
  await expect(page.getByLabel(/Held for/)).toBeVisible();
}

export async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Business' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
}
