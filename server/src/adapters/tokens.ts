import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { LruMap } from 'toad-cache';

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

type SignedClaims = TokenClaims & { exp: number };

const MAX_CACHED_TOKENS = 10_000;

function toEpochSeconds(instant: Date): number {
  return Math.floor(instant.getTime() / 1000);
}

export function createJwtTokens(secret: string): Tokens {
  // jsonwebtoken verifies several times faster with a KeyObject than with a string.
  const key = createSecretKey(secret, 'utf8');
  // A valid signature stays valid, so only the expiry of these tokens is checked again.
  const verifiedClaims = new LruMap<SignedClaims>(MAX_CACHED_TOKENS);

  return {
    issueToken: (claims, expiresAt) =>
      jwt.sign({ ...claims, exp: toEpochSeconds(expiresAt) }, key, { algorithm: 'HS256' }),
    verifyToken(token, now) {
      const clockTimestamp = toEpochSeconds(now);
      const cachedClaims = verifiedClaims.get(token);
      if (cachedClaims && clockTimestamp < cachedClaims.exp) return cachedClaims;
      try {
        const claims = jwt.verify(token, key, {
          algorithms: ['HS256'],
          clockTimestamp,
        }) as SignedClaims;
        verifiedClaims.set(token, claims);
        return claims;
      } catch {
        return undefined;
      }
    },
  };
}
