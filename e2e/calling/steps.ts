import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';
import type { Owner, Simulator } from '../support/Simulator';

export const CUSTOMER_NUMBER = '+14155550177';

/** A call as the customer's phone shows it. */
interface CustomerCall {
  id: string;
  state: 'dialing' | 'ringing' | 'connected' | 'rejected' | 'ended';
  digits: string;
}

export function getIncomingCall(page: Page) {
  return page.getByRole('dialog', { name: 'Incoming call' });
}

export function getCurrentCall(page: Page) {
  return page.getByRole('dialog', { name: 'Current call' });
}

export function getCustomerCall(simulator: Simulator, id: string) {
  return simulator.sendRequest<CustomerCall>('GET', `/calls/${id}`);
}

export function openCallsTab(page: Page) {
  return page.getByRole('tab', { name: 'Calls' }).click();
}

export async function openDialer(page: Page) {
  await openCallsTab(page);
  await page.getByRole('button', { name: 'Dial', exact: true }).click();
}

export async function pressKeys(page: Page, keyNames: Iterable<string>) {
  for (const name of keyNames) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}

export async function answerCall(page: Page) {
  await getIncomingCall(page).getByRole('button', { name: 'Answer' }).click();
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Has the customer call and the owner answer. Returns the ID of the customer's call. */
export async function connectInboundCall(
  page: Page,
  simulator: Simulator,
  owner: Owner,
  from = CUSTOMER_NUMBER,
) {
  const { id } = await simulator.startCall({ from, to: owner.e164 });
  await answerCall(page);
  return id;
}

/** Dials the customer and waits for the ring. Returns the ID of the customer's call. */
export async function dialCustomer(page: Page, simulator: Simulator, owner: Owner) {
  await openDialer(page);
  await pressKeys(page, CUSTOMER_NUMBER.replace('+1', ''));
  await page.getByRole('button', { name: 'Call', exact: true }).click();
  await expect(getCurrentCall(page)).toContainText('Ringing…');
  const path = `/calls?line=${encodeURIComponent(owner.e164)}`;
  const { items } = await simulator.sendRequest<{ items: [CustomerCall] }>('GET', path);
  return items[0].id;
}

export async function connectOutboundCall(page: Page, simulator: Simulator, owner: Owner) {
  const id = await dialCustomer(page, simulator, owner);
  await simulator.sendRequest('POST', `/calls/${id}/answer`);
  await expect(page.getByRole('timer')).toBeVisible();
  return id;
}
