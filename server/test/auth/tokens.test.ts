import { expect, test } from 'vitest';
import { createJwtTokens } from '../../src/adapters/tokens';

const CLAIMS = { sub: 'user-id', email: 'member@example.test', jti: 'session-id' };
const EXPIRY = new Date('2030-01-01T00:00:00Z');
const BEFORE_EXPIRY = new Date('2029-12-31T23:59:59Z');

function createVerifiedToken() {
  const tokens = createJwtTokens('first secret');
  const token = tokens.issueToken(CLAIMS, EXPIRY);
  tokens.verifyToken(token, BEFORE_EXPIRY);
  return { tokens, token };
}

test('a cached token has the claims that were issued', () => {
  const { tokens, token } = createVerifiedToken();

  expect(tokens.verifyToken(token, BEFORE_EXPIRY)).toMatchObject(CLAIMS);
});

test('a cached token expires', () => {
  const { tokens, token } = createVerifiedToken();

  expect(tokens.verifyToken(token, EXPIRY)).toBeUndefined();
});

test('a cached token is invalid under another secret', () => {
  const { token } = createVerifiedToken();

  expect(createJwtTokens('second secret').verifyToken(token, BEFORE_EXPIRY)).toBeUndefined();
});
