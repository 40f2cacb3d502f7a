import { importEndpoints } from '@philanthropy/core/imports/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { expireUploadsJob } from './expire-uploads-job';
import { getImportTemplate } from './get-template';
import { commitImport, discardImport, setImportOptions, uploadImport } from './manage-upload';
import { getImport, listImports } from './queries';
import { runUploadJob } from './run-upload-job';

export const importsFeature: Feature = {
  routes: [
    defineRoute(importEndpoints.uploadImport, uploadImport),
    defineRoute(importEndpoints.listImports, listImports),
    defineRoute(importEndpoints.getImport, ({ db }, { id }) => getImport(db, id)),
    defineRoute(importEndpoints.setImportOptions, setImportOptions),
    defineRoute(importEndpoints.commitImport, commitImport),
    defineRoute(importEndpoints.discardImport, discardImport),
    defineRoute(importEndpoints.getImportTemplate, (_context, input) => getImportTemplate(input)),
  ],
  jobs: [runUploadJob, expireUploadsJob],
};
