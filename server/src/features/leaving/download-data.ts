import { stringifyChunked } from '@discoveryjs/json-ext';
import { HOUR_MS } from '@philanthropy/core/calendar/day';
import { enforceRateLimit } from '../../db/enforce-rate-limit';
import { streamText } from '../../documents/stream-text';
import type { FileResponse } from '../../http/route';
import { getNow, getToday, type CallerContext } from '../../services';
import type { PersonalData } from '../feature';

const MAX_DOWNLOADS_PER_HOUR = 20;
const AMOUNT_NOTE =
  'A field that ends in _minor is in the smallest unit of its currency, such as cents.';

export async function downloadData(
  context: CallerContext,
  sources: readonly PersonalData[],
): Promise<FileResponse> {
  const { db, caller } = context;
  await enforceRateLimit(db, context, {
    key: `data-download:${caller.id}`,
    maxRequests: MAX_DOWNLOADS_PER_HOUR,
    windowMs: HOUR_MS,
  });

  const data = { exported_at: getNow(context), note: AMOUNT_NOTE };
  // One snapshot, so that a balance agrees with the records beside it.
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      for (const source of sources)
        Object.assign(data, await source.exportData(transaction, caller.id));
    });
  return {
    fileName: `my-data-${getToday(context)}.json`,
    body: streamText(stringifyChunked(data, { space: 2 })),
  };
}
