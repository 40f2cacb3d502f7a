import { readFile } from 'node:fs/promises';
import { inspectFile } from '../features/imports/files/inspect-file';
import { runImport } from '../features/imports/run-import';
import { OperatorError } from '../operator-error';
import type { Command } from './command';
import { IMPORT_USAGE, parseImportArguments } from './import-arguments';
import { formatJsonReport, formatTextReport } from './import-output';

function showProgress(percent: number): void {
  if (process.stderr.isTTY) process.stderr.write(`${percent}%\r`);
}

export const importCommand: Command = {
  name: 'import',
  usage: IMPORT_USAGE,
  async run(context, commandArguments) {
    const { filePath, isJson, ...request } = parseImportArguments(commandArguments);
    const bytes = await readFile(filePath).catch((error: Error) => {
      throw new OperatorError(`FILE cannot be read: ${error.message}`);
    });
    const inspection = await inspectFile(bytes);

    const report = await context.db
      .transaction()
      .execute((transaction) =>
        runImport(transaction, context, {
          ...request,
          bytes,
          inspection,
          onProgress: showProgress,
        }),
      );
    console.log(isJson ? formatJsonReport(report) : formatTextReport(report, request.shouldCommit));
    return report.problem_count > 0 ? 1 : 0;
  },
};
