import type { FastifyServerOptions } from 'fastify';

const LOOPBACK_ADDRESS = /^(::1$|(::ffff:)?127\.)/;

/**
 * Decides which hops of X-Forwarded-For are believed. Without `trustedProxyCount`, only a peer on
 * this machine counts as a proxy: its clients would otherwise all share one rate limit.
 */
export function createProxyTrust(trustedProxyCount?: number): FastifyServerOptions['trustProxy'] {
  return (address, hopIndex) =>
    trustedProxyCount === undefined
      ? hopIndex === 0 && LOOPBACK_ADDRESS.test(address)
      : hopIndex < trustedProxyCount;
}
