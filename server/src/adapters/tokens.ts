import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';

export interface TokenClaims {
  /** The user ID. */
  sub: string;
  email: string;
  /** The session ID. */
  jti: string;
}

export interface Tokens {
  issueToken(claims: TokenClaims, expiresAt: Date): string;
  /** Returns undefined for a malformed, forged or expired token. */
  verifyToken(token: string, now: Date): TokenClaims | undefined;
}

function toEpochSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / 1000);
}

export function createJwtTokens(secret: string): Tokens {
  // jsonwebtoken verifies several times faster with a KeyObject than with a string.
  const key = createSecretKey(secret, 'utf8');

  return {
    issueToken: (claims, expiresAt) =>
      jwt.sign({ ...claims, exp: toEpochSeconds(expiresAt) }, key, { algorithm: 'HS256' }),
    verifyToken(token, now) {
      try {
        return jwt.verify(token, key, {
          algorithms: ['HS256'],
          clockTimestamp: toEpochSeconds(now),
        }) as TokenClaims;
      } catch {
        return undefined;
      }
    },
  };
}
