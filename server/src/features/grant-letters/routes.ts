import { grantLetterEndpoints } from '@philanthropy/core/grant-letters/endpoints';
import { defineRoute, type FileResponse } from '../../http/route';
import type { Services } from '../../services';
import type { Feature } from '../feature';
import { getLetterContent } from './get-letter-content';
import { LETTER_FILE_NAME, renderLetter } from './render-letter';

async function getGrantLetter({ db }: Services, { id }: { id: string }): Promise<FileResponse> {
  return { fileName: LETTER_FILE_NAME, body: await renderLetter(await getLetterContent(db, id)) };
}

export const grantLettersFeature: Feature = {
  routes: [defineRoute(grantLetterEndpoints.getGrantLetter, getGrantLetter)],
};
