import type { Page } from '@playwright/test';

/** Opens Search from an Inbox tab, and returns its field. */
export async function openSearch(page: Page) {
  const name = 'Search people, texts, voicemail';
  await page.getByRole('button', { name }).click();
  return page.getByRole('searchbox', { name });
}
