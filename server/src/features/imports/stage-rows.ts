import { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { Importer, ImportRun } from './importer';
import { createRowShapeCheck } from './tables/check-row-shape';
import { RowReader } from './tables/row-reader';
import { readDataRows } from './tables/table';

interface Batch {
  rowCount: number;
  validCount: number;
  recordsJson: string;
}

async function* parseBatches(
  { table, problems }: ImportRun,
  importer: Importer,
): AsyncGenerator<Batch> {
  const checkRowShape = createRowShapeCheck(table);
  for await (const rows of readDataRows(table)) {
    const records: object[] = [];
    for (const row of rows) {
      const message = checkRowShape(row);
      if (message) {
        problems.add({ row: row.number, column: null, message });
        continue;
      }
      const reader = new RowReader(row, table, problems);
      const record = importer.parseRow(reader);
      if (!reader.hasProblem) records.push(Object.assign(record, { row_number: row.number }));
    }
    yield {
      rowCount: rows.length,
      validCount: records.length,
      recordsJson: JSON.stringify(records),
    };
  }
}

/** Streams the valid rows into the temporary table `import_rows`, and returns their number. */
export async function stageRows(
  run: ImportRun,
  importer: Importer,
  onProgress: (readCount: number) => void,
): Promise<number> {
  const { transaction } = run;
  await sql`
    CREATE TEMPORARY TABLE import_rows (row_number integer, ${sql.raw(importer.stagingColumns)})
    ON COMMIT DROP
  `.execute(transaction);

  // The stream reads ahead, so the next batch is parsed while PostgreSQL stores this one.
  const batches: AsyncIterable<Batch> = Readable.from(parseBatches(run, importer), {
    highWaterMark: 1,
  });
  let readCount = 0;
  let stagedCount = 0;
  for await (const { rowCount, validCount, recordsJson } of batches) {
    await sql`
      INSERT INTO import_rows SELECT * FROM jsonb_populate_recordset(NULL::import_rows, ${recordsJson})
    `.execute(transaction);
    readCount += rowCount;
    stagedCount += validCount;
    onProgress(readCount);
  }
  // Autovacuum never analyzes a temporary table.
  await sql`ANALYZE import_rows`.execute(transaction);
  return stagedCount;
}
