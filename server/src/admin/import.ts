import { open } from 'node:fs/promises';
import { openLocalFile } from '../features/imports/files/open-local-file';
import { runImport } from '../features/imports/run-import';
import { OperatorError } from '../operator-error';
import type { Command } from './command';
import { IMPORT_USAGE, parseImportArguments } from './import-arguments';
import { formatJsonReport, formatTextReport } from './import-output';

function showProgress(percent: number): void {
  if (process.stderr.isTTY) process.stderr.write(`${percent}%\r`);
}

function rejectUnreadableFile(error: Error): never {
  throw new OperatorError(`FILE cannot be read: ${error.message}`);
}

export const importCommand: Command = {
  name: 'import',
  usage: IMPORT_USAGE,
  async run(context, commandArguments) {
    const { filePath, isJson, ...request } = parseImportArguments(commandArguments);
    const file = await open(filePath).catch(rejectUnreadableFile);
    try {
      const content = await openLocalFile(file).catch(rejectUnreadableFile);
      const report = await context.db
        .transaction()
        .execute((transaction) =>
          runImport(transaction, context, { ...request, ...content, onProgress: showProgress }),
        );
      console.log(
        isJson ? formatJsonReport(report) : formatTextReport(report, request.shouldCommit),
      );
      return report.problem_count > 0 ? 1 : 0;
    } finally {
      await file.close();
    }
  },
};
