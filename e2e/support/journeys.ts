import { extractCode } from '../../server/test/stand-ins/mailbox';
import type { TestApp } from '../../server/test/support/start-test-app';
import type { AppPage } from './app-page';
import { expect } from './fixtures';

export async function signInWithCode(app: TestApp, user: AppPage, email: string) {
  const listCodes = () => app.mailer.listMail(email).map(extractCode).filter(Boolean);
  const earlierCodeCount = listCodes().length;
  await user.fillField('E-mail address', email);
  await user.page.keyboard.press('Enter');
  await expect.poll(listCodes).toHaveLength(earlierCodeCount + 1);
  await user.fillField('Code', listCodes().at(-1));
  await user.pressButton('Sign in');
}

/** From anywhere to a filled Recommend form. */
export async function fillRecommendation(
  member: AppPage,
  nonprofitName: string,
  amountText: string,
) {
  await member.openSection('Discover');
  await member.openRow(nonprofitName);
  await member.pressButton('Recommend grant');
  await member.fillField('Amount', amountText);
  await member.fillField('Purpose', 'Saturday classes');
}

export async function submitRecommendation(
  member: AppPage,
  nonprofitName: string,
  amountText: string,
) {
  await fillRecommendation(member, nonprofitName, amountText);
  await member.pressButton('Submit recommendation');
}
