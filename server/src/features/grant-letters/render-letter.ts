import { createFacts, createParagraph } from '../../documents/pdf-blocks';
import { renderPdf } from '../../documents/render-pdf';
import type { LetterContent } from './get-letter-content';

export const LETTER_FILE_NAME = 'grant-letter.pdf';

const CONDITIONS =
  'By accepting this grant, you confirm that you will use it only for charitable purposes, and that no donor, adviser or person connected with them receives goods, services or any other personal benefit in return. If you cannot use it as described, please contact us before spending it.';

export function renderLetter({ letterhead, nonprofitName, terms }: LetterContent): Promise<Buffer> {
  return renderPdf({
    ...letterhead,
    title: 'Grant letter',
    metadata: { title: 'Grant letter', author: letterhead.issuer },
    blocks: [
      createParagraph(`Dear ${nonprofitName},`),
      createParagraph('We are pleased to confirm the following grant in support of your work.'),
      createFacts(terms.map(({ label, text }) => ({ label, value: text }))),
      createParagraph(CONDITIONS),
      createParagraph(
        `The grant is made by ${letterhead.issuer} on a donor’s recommendation, so please do not issue a tax receipt to the donor. If you acknowledge it in public, please describe the donor only as shown above.`,
      ),
      createParagraph(`With best wishes,\n${letterhead.issuer}`),
    ],
  });
}
