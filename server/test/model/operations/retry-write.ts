import { expect } from 'vitest';
import { drawChance, pickRecord } from '../draw-values';
import type { DrawOperation } from '../model';

/** Resends an accepted write with its key, sometimes with another amount. No figure may change. */
export const retryWrite: DrawOperation = (model) => {
  const write = drawChance(model, 50)
    ? model.keyedWrites.at(-1)
    : pickRecord(model, model.keyedWrites, () => true);
  if (!write) return undefined;
  const { operation, key, recordId } = write;
  const { input } = operation;
  const isChanged = 'amount_minor' in input && drawChance(model, 25);
  return {
    ...operation,
    input: isChanged ? { ...input, amount_minor: Number(input.amount_minor) + 1 } : input,
    idempotencyKey: key,
    isAllowed: !isChanged,
    applyChange(id) {
      expect(id, 'the record that a retry returns').toBe(recordId);
    },
  };
};
