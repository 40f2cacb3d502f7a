import { randomUUID } from 'expo-crypto';

export function createRandomKey(): string {
  return randomUUID();
}
