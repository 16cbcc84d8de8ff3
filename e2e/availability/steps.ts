import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';

export async function openAvailability(page: Page) {
  await page.getByRole('tab', { name: 'Business' }).click();
  await page.getByRole('button', { name: /^Availability/ }).click();
  await expect(page.getByRole('heading', { name: 'Availability' })).toBeVisible();
}

export async function openHoursEditor(page: Page) {
  await openAvailability(page);
  await getHoursGrid(page).click();
  await expect(page.getByRole('switch', { name: 'Use office hours' })).toBeVisible();
}

export async function openRuleTest(page: Page) {
  await openAvailability(page);
  await page.getByRole('button', { name: 'Test my rules' }).click();
}

export function getHoursGrid(page: Page) {
  return page.getByRole('button', { name: /^Office hours\./ });
}

async function selectWheelOption(page: Page, wheelName: string, name: string | RegExp) {
  const wheel = page.getByRole('radiogroup', { name: wheelName, exact: true });
  await wheel.getByRole('radio', { name, exact: true }).first().click();
}

/** Sets the open time picker to a full hour and confirms it. */
export async function pickHour(page: Page, hour: number, period: 'AM' | 'PM') {
  await selectWheelOption(page, 'Hour', String(hour));
  await selectWheelOption(page, 'Minute', '00');
  await selectWheelOption(page, 'AM or PM', period);
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Sets the open date picker to the first day named `weekday`, such as "Sat", and confirms it. */
export async function pickWeekday(page: Page, weekday: string) {
  await selectWheelOption(page, 'Date', new RegExp(`^${weekday}`));
  await page.getByRole('button', { name: 'Done' }).click();
}

export async function selectTestCaller(page: Page, name: string) {
  await page.getByRole('button', { name: /^Who/ }).click();
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

export async function selectSaturdayEvening(page: Page) {
  await page.getByRole('button', { name: /^When/ }).click();
  await pickWeekday(page, 'Sat');
  await pickHour(page, 8, 'PM');
}
