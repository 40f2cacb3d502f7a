import type { networkInterfaces } from 'node:os';
import { OperatorError } from '../src/operator-error';

/** A VPN or a container bridge adds an address that a tablet cannot reach, so this never guesses. */
export function pickLanAddress(
  interfaces: ReturnType<typeof networkInterfaces>,
  requestedAddress: string | undefined,
): string {
  const candidates = Object.entries(interfaces).flatMap(([name, entries = []]) =>
    entries
      .filter(({ family, internal }) => family === 'IPv4' && !internal)
      .map(({ address }) => ({ name, address })),
  );
  const [firstCandidate] = candidates;
  if (!firstCandidate) {
    throw new OperatorError(
      '--lan found no network address: connect this computer to the network first.',
    );
  }
  if (!requestedAddress && candidates.length === 1) return firstCandidate.address;

  const requestedCandidate = candidates.find(({ address }) => address === requestedAddress);
  if (requestedCandidate) return requestedCandidate.address;

  const choices = candidates.map(({ name, address }) => `${address} (${name})`).join(' or ');
  throw new OperatorError(`Set LAN_ADDRESS to the address on the tablet's network: ${choices}.`);
}
