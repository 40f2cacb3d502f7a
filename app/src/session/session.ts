import type { Refusal } from '@philanthropy/core/api/refusal';
import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { flagEndpoints } from '@philanthropy/core/flags/endpoints';
import type { CurrentUser } from '@philanthropy/core/members/schemas';
import { atom, getDefaultStore } from 'jotai';
import { queryClient } from '@/api/query-client';
import { buildQueryOptions } from '@/api/query-options';
import { sendRequest, setCredentials } from '@/api/send-request';
import { erasePrivateStorage, openPrivateStorage } from '@/platform/private-storage';
import { eraseSharedFiles } from '@/platform/share-file';
import { persistAtoms } from '@/platform/stored-atoms';
import { deleteToken, readToken, writeToken } from '@/platform/token-store';
import { dismissToast } from '@/ui/toast';
import { drafts } from './drafts';
import { myFundsOptions, persistQueries } from './stored-queries';

export const sessionStateAtom = atom<'restoring' | 'signed_in' | 'signed_out'>('restoring');

export const currentUserOptions = buildQueryOptions(authEndpoints.getCurrentUser, {});

const store = getDefaultStore();

/** Resolves to the function that stops the persistence. */
let persistence: Promise<() => void> | undefined;

async function openPersistence(): Promise<() => void> {
  const storage = openPrivateStorage();
  const stopFunctions = await Promise.all([persistQueries(storage), persistAtoms(storage)]);
  return () => {
    storage.close();
    for (const stop of stopFunctions) stop();
  };
}

export async function startPersistence(): Promise<void> {
  persistence ??= openPersistence();
  await persistence;
}

/** Erases everything on the device except the token. */
export async function erasePrivateData(): Promise<void> {
  const closingPersistence = persistence;
  persistence = undefined;
  (await closingPersistence)?.();

  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== currentUserOptions.queryKey[0],
  });
  drafts.clear();
  dismissToast();
  await erasePrivateStorage();
  eraseSharedFiles();
}

/** Ends the session on this device, without telling the server. */
export async function endSession(): Promise<void> {
  setCredentials(undefined);
  store.set(sessionStateAtom, 'signed_out');
  await Promise.all([deleteToken(), erasePrivateData()]);
  queryClient.clear();
}

function handleRefusal({ error }: Refusal): void {
  if (error === 'unauthorized') void endSession();
  if (error === 'not_approved' || error === 'second_factor_required')
    void queryClient.invalidateQueries(currentUserOptions, { cancelRefetch: false });
  if (error === 'feature_off')
    void queryClient.invalidateQueries(buildQueryOptions(flagEndpoints.getFlags, {}), {
      cancelRefetch: false,
    });
  // The cause may be a lost role in a fund.
  if (error === 'not_found' || error === 'forbidden')
    void queryClient.invalidateQueries(myFundsOptions, { cancelRefetch: false });
}

async function activateToken(token: string): Promise<void> {
  await startPersistence();
  setCredentials({ token, onRefusal: handleRefusal });
  store.set(sessionStateAtom, 'signed_in');
}

export async function restoreSession(): Promise<void> {
  const token = await readToken();
  await (token ? activateToken(token) : endSession());
}

export async function startSession({
  token,
  user,
}: {
  token: string;
  user: CurrentUser;
}): Promise<void> {
  await erasePrivateData();
  await writeToken(token);
  queryClient.setQueryData(currentUserOptions.queryKey, user);
  await activateToken(token);
}

export async function signOut(): Promise<void> {
  // Offline, the revocation fails and the device is erased all the same.
  sendRequest(authEndpoints.signOut, {}).catch(() => undefined);
  await endSession();
}
