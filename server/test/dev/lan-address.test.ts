import { expect, test } from 'vitest';
import { pickLanAddress } from '../../dev/lan-address';

const loopback = [{ family: 'IPv4', address: '127.0.0.1', internal: true }];
const bridge = [{ family: 'IPv4', address: '198.51.100.1', internal: false }];
const wifi = [
  { family: 'IPv6', address: 'fe80::1', internal: false },
  { family: 'IPv4', address: '192.0.2.10', internal: false },
];

test('the only external IPv4 address is the default', () => {
  expect(pickLanAddress({ loopback, wifi }, undefined)).toBe('192.0.2.10');
});

test('the requested address is chosen from several', () => {
  expect(pickLanAddress({ loopback, bridge, wifi }, '192.0.2.10')).toBe('192.0.2.10');
});

test.each([undefined, '192.0.2.99'])('a request for %s lists the choices', (requestedAddress) => {
  expect(() => pickLanAddress({ loopback, bridge, wifi }, requestedAddress)).toThrow(
    '198.51.100.1 (bridge) or 192.0.2.10 (wifi)',
  );
});

test('a computer without a network is refused', () => {
  expect(() => pickLanAddress({ loopback }, undefined)).toThrow('no network address');
});
