import type { Page } from '@playwright/test';

/** The page model of the shell and the shared controls. Every locator skips covered screens. */
export class AppPage {
  constructor(readonly page: Page) {}

  get listPane() {
    return this.page.getByTestId('list-pane').filter({ visible: true });
  }

  get detailPane() {
    return this.page.getByTestId('detail-pane').filter({ visible: true });
  }

  get rows() {
    return this.page.getByTestId('paged-list').getByTestId('list-row').filter({ visible: true });
  }

  /** The topmost dialog. */
  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** A Figure, Fact or Section, by its label. */
  getGroup(name: string) {
    return this.page.getByRole('group', { name, exact: true });
  }

  async openSection(label: string) {
    await this.page
      .getByRole('navigation')
      .getByRole('link', { name: new RegExp(`^${label}(,|$)`) })
      .click();
  }

  async openTab(label: string) {
    await this.page.getByRole('tab', { name: label }).click();
  }

  async openRow(text: string) {
    await this.rows.filter({ hasText: text }).getByRole('button').first().click();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async pressDialogButton(name: string) {
    await this.dialog.getByRole('button', { name, exact: true }).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Picks from a select field or a filter. An array is for a multiple choice. */
  async chooseOption(label: string, choice: string | string[]) {
    await this.pressButton(new RegExp(`^${label}: `));
    for (const option of [choice].flat())
      await this.dialog.getByText(option, { exact: true }).click();
    if (Array.isArray(choice)) await this.pressDialogButton('Done');
  }
}
