import type { Database, Transaction } from '../../db/connect';

const CHUNK_BYTES = 1024 * 1024;

export async function storeFile(
  transaction: Transaction,
  importId: string,
  bytes: Uint8Array,
): Promise<void> {
  const view = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = view.subarray(offset, offset + CHUNK_BYTES);
    await transaction
      .insertInto('import_chunks')
      .values({ import_id: importId, byte_offset: offset, bytes: chunk })
      .execute();
  }
}

export async function loadFile(db: Database, importId: string): Promise<Buffer> {
  const chunks = db.selectFrom('import_chunks').where('import_id', '=', importId);
  const extents = await chunks
    .select(({ fn }) => ['byte_offset', fn<number>('length', ['bytes']).as('byte_count')])
    .execute();

  const bytes = Buffer.alloc(extents.reduce((total, extent) => total + extent.byte_count, 0));
  for (const { byte_offset } of extents) {
    const chunk = await chunks
      .select('bytes')
      .where('byte_offset', '=', byte_offset)
      .executeTakeFirstOrThrow();
    bytes.set(chunk.bytes, byte_offset);
  }
  return bytes;
}

export async function deleteFile(transaction: Transaction, importId: string): Promise<void> {
  await transaction.deleteFrom('import_chunks').where('import_id', '=', importId).execute();
}
