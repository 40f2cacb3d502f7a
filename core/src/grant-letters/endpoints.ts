import { createFileSchema, defineEndpoint, idSchema } from '../api/endpoint';

export const grantLetterEndpoints = {
  getGrantLetter: defineEndpoint({
    method: 'GET',
    path: '/grants/{id}/letter.pdf',
    summary: 'Download the letter of a paid grant, as its nonprofit receives it',
    access: { fundRole: 'view', fundOf: 'grant', allowsStaff: true },
    input: idSchema,
    output: createFileSchema('application/pdf'),
  }),
};
