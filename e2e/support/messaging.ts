import { expect, type Locator, type Page } from '@playwright/test';

import { test as base } from './fixtures';

export const CUSTOMER = { e164: '+14155550101', formatted: '(415) 555-0101' };

/** Drives the Messages tab, New text and Conversation. */
export class MessagesPage {
  constructor(private readonly page: Page) {}

  get composer() {
    return this.page.getByRole('textbox', { name: 'Message' });
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A row of the Messages tab, by any part of its text. */
  getRow(text: string) {
    return this.page.getByRole('button', { name: text });
  }

  getBubble(body: string) {
    return this.page.getByRole('article').filter({ hasText: body });
  }

  /** Text on the top screen. The screens below it stay in the document. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The rendered bodies from top to bottom. The list is inverted, so document order differs. */
  listBodies(): Promise<string[]> {
    return this.page
      .getByRole('article')
      .evaluateAll((bubbles) =>
        bubbles
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((bubble) => bubble.textContent),
      );
  }

  async sendText(body: string) {
    await this.composer.fill(body);
    await this.getButton('Send').click();
  }

  /** Opens a conversation through New text. */
  async startConversation(recipient = CUSTOMER.formatted) {
    await this.getButton('New text').click();
    const recipientField = this.page.getByRole('textbox', { name: 'To' });
    await recipientField.fill(recipient);
    await recipientField.press('Enter');
    await expect(this.getButton('Back')).toBeVisible();
  }

  /** Holds a row or a bubble until its action sheet opens, and chooses `actionName`. */
  async chooseAction(target: Locator, actionName: string) {
    const sheet = this.page.getByRole('dialog');
    await target.hover();
    await this.page.mouse.down();
    await expect(sheet).toBeVisible();
    await this.page.mouse.up();
    await sheet.getByRole('button', { name: actionName, exact: true }).click();
  }

  /** Scrolls the list in steps, because it renders only the rows near its viewport. */
  async scrollTo(target: Locator, direction: 'up' | 'down') {
    await this.page.mouse.move(160, 320);
    await expect(async () => {
      await this.page.mouse.wheel(0, direction === 'up' ? -400 : 400);
      await expect(target).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  }

  async swipeRight(row: Locator) {
    await row.dragTo(row, {
      sourcePosition: { x: 40, y: 35 },
      targetPosition: { x: 280, y: 35 },
      steps: 8,
      force: true,
    });
  }

  async attachPhoto(buffer: Buffer) {
    await this.getButton('Add a photo').click();
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('Choose from library').click();
    await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }

  /** Waits until the offline cache, which is written with a delay, contains `text`. */
  async waitUntilCached(text: string) {
    await this.page.waitForFunction(
      (expectedText) => JSON.stringify(localStorage).includes(expectedText),
      text,
    );
  }
}

interface MessagingFixtures {
  messagesPage: MessagesPage;
  /** Sends a text to the owner, by default from `CUSTOMER`. */
  receiveText: (
    body: string,
    options?: { from?: string; imageCount?: number; fileCount?: number },
  ) => Promise<void>;
  /** Lists the bodies that the carrier accepted from the owner, oldest first. */
  listSentBodies: () => Promise<string[]>;
}

export const test = base.extend<MessagingFixtures>({
  messagesPage: ({ page }, use) => use(new MessagesPage(page)),
  receiveText: ({ simulator, owner }, use) =>
    use((body, options) =>
      simulator.sendText({ from: CUSTOMER.e164, to: owner.e164, body, ...options }),
    ),
  listSentBodies: ({ simulator, owner }, use) =>
    use(async () => (await simulator.listSentTexts(owner.e164)).map((text) => text.body)),
});

export { expect };
