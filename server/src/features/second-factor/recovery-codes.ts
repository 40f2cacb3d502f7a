import { Secret } from 'otpauth';
import type { Transaction } from '../../db/connect';
import type { CallerContext } from '../../services';

const RECOVERY_CODE_COUNT = 10;
const RECOVERY_CODE_BYTES = 10;

/** 80 random bits, as `ABCD-EFGH-IJKL-MNOP`. */
function generateRecoveryCode(): string {
  return new Secret({ size: RECOVERY_CODE_BYTES }).base32.replace(/(.{4})(?=.)/g, '$1-');
}

/** Base 32 has no 0 or 1, so those are a misread O or I. */
function normalizeRecoveryCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase().replaceAll('0', 'O').replaceAll('1', 'I');
}

function hashRecoveryCode({ cipher, caller }: CallerContext, code: string): string {
  return cipher.hashText(`recovery-code ${caller.id} ${normalizeRecoveryCode(code)}`);
}

/** Returns the new codes. Only their hashes are stored. */
export async function replaceRecoveryCodes(
  transaction: Transaction,
  context: CallerContext,
): Promise<string[]> {
  const user_id = context.caller.id;
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, generateRecoveryCode);
  await transaction.deleteFrom('recovery_codes').where('user_id', '=', user_id).execute();
  await transaction
    .insertInto('recovery_codes')
    .values(codes.map((code) => ({ user_id, code_hash: hashRecoveryCode(context, code) })))
    .execute();
  return codes;
}

/** Deletes `code` and returns true, if it is a recovery code of the caller. */
export async function redeemRecoveryCode(
  transaction: Transaction,
  context: CallerContext,
  code: string,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('recovery_codes')
    .where('user_id', '=', context.caller.id)
    .where('code_hash', '=', hashRecoveryCode(context, code))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
