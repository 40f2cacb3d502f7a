import type { PersonalData } from '../feature';
import { isParty, selectMyIntroductions } from './queries';

export const introductionPersonalData: PersonalData = {
  async exportData(db, userId) {
    return { introductions: await selectMyIntroductions(db, userId).execute() };
  },
  // The whole row goes, since the note describes both people.
  async eraseData(transaction, { caller }) {
    await transaction.deleteFrom('introductions').where(isParty(caller.id)).execute();
  },
};
