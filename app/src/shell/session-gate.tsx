import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { SignInScreen } from '@/features/auth/sign-in-screen';
import { SignOutButton } from '@/features/auth/sign-out-button';
import { SecondFactorGate } from '@/features/second-factor/second-factor-gate';
import { CurrentUserContext } from '@/session/current-user';
import {
  currentUserOptions,
  erasePrivateData,
  sessionStateAtom,
  startPersistence,
} from '@/session/session';
import { QueryView } from '@/views/query-view';
import { deferScreen } from './defer-screen';

const STATUS_POLL_INTERVAL_MS = 5000;

const StatusScreen = deferScreen('StatusScreen');

function ApprovalGate({ children }: { children: ReactNode }): ReactNode {
  const userQuery = useQuery({
    ...currentUserOptions,
    staleTime: MINUTE_MS,
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => state.data?.status === 'pending' && STATUS_POLL_INTERVAL_MS,
  });
  const status = userQuery.data?.status;

  useEffect(() => {
    if (status) void (status === 'approved' ? startPersistence() : erasePrivateData());
  }, [status]);

  return (
    <>
      <QueryView query={userQuery}>
        {(user) => (
          <CurrentUserContext value={user}>
            <SecondFactorGate>
              {user.status === 'approved' ? children : <StatusScreen />}
            </SecondFactorGate>
          </CurrentUserContext>
        )}
      </QueryView>
      {!status && !userQuery.isFetching && <SignOutButton />}
    </>
  );
}

/** Shows `children` to an approved user. The address is left alone, so a link survives sign-in. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  return useAtomValue(sessionStateAtom) === 'signed_in' ? (
    <ApprovalGate>{children}</ApprovalGate>
  ) : (
    <SignInScreen />
  );
}
