import { expect, type Page } from '@playwright/test';

/** Drives the campaign list, form and detail. */
export class CampaignsPage {
  constructor(private readonly page: Page) {}

  get nameField() {
    return this.page.getByRole('textbox', { name: 'Campaign name' });
  }

  get messageField() {
    return this.page.getByRole('textbox', { name: 'Campaign message' });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getSheetButton(name: string | RegExp) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true });
  }

  /** Text on the top screen. The screens below it stay in the document. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A line of the detail's results, such as "Sent 1". */
  getCount(name: string | RegExp) {
    return this.page.getByRole('group', { name, exact: true });
  }

  async openList() {
    await this.page.getByRole('tab', { name: 'Business' }).click();
    await this.getButton(/^Campaigns/).click();
  }

  async addLabel(name: string) {
    await this.getButton('Add labels').click();
    await this.page.getByRole('checkbox', { name }).click();
    await this.getSheetButton('Done').click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Starts a new campaign to the label "Clients" from the list. */
  async fillNewCampaign(body: string) {
    await this.getButton('New campaign').click();
    await this.addLabel('Clients');
    await this.messageField.fill(body);
  }

  async sendNow() {
    await this.getButton('Send now').click();
    await this.getSheetButton('Send now').click();
  }
}
