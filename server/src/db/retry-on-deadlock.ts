import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';

/** PostgreSQL resolves a deadlock by rolling back one transaction, which can then run again. */
export async function retryOnDeadlock<Result>(
  runAttempt: () => Promise<Result>,
  retryCount = 2,
): Promise<Result> {
  try {
    return await runAttempt();
  } catch (error) {
    const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
    if (!isDeadlock || retryCount === 0) throw error;
    return retryOnDeadlock(runAttempt, retryCount - 1);
  }
}
