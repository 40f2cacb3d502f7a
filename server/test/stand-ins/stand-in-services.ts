import { createCipher } from '../../src/adapters/cipher';
import { createJwtTokens } from '../../src/adapters/tokens';
import type { Database } from '../../src/db/connect';
import type { Config, Services } from '../../src/services';
import { createAdjustableClock, type AdjustableClock } from './adjustable-clock';
import { createMailbox, type Mailbox } from './mailbox';
import { createPushLog, type PushLog } from './push-log';

export interface StandInServices extends Services {
  clock: AdjustableClock;
  mailer: Mailbox;
  pusher: PushLog;
}

/** The services that the tests and the dev entry point hand to `buildServer`. */
export function createStandInServices(
  db: Database,
  tokenSecret: string,
  config: Config,
): StandInServices {
  return {
    db,
    config,
    clock: createAdjustableClock(),
    mailer: createMailbox(),
    pusher: createPushLog(),
    tokens: createJwtTokens(tokenSecret),
    cipher: createCipher(tokenSecret),
  };
}
