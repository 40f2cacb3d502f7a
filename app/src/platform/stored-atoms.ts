import { atom, getDefaultStore, type WritableAtom } from 'jotai';
import type { PrivateStorage } from './private-storage';

const STORAGE_KEY = 'preferences';

const storedValuesAtom = atom<Record<string, unknown>>({});

/** State that survives a restart and is erased at sign-out, such as a filter. */
export function createStoredAtom<Value>(
  key: string,
  initialValue: Value,
): WritableAtom<Value, [Value], void> {
  return atom(
    (get) => (get(storedValuesAtom)[key] as Value | undefined) ?? initialValue,
    (get, set, value: Value) => set(storedValuesAtom, { ...get(storedValuesAtom), [key]: value }),
  );
}

/** Loads the stored atoms and saves their changes. The returned function stops and resets them. */
export async function persistAtoms(storage: PrivateStorage): Promise<() => void> {
  const store = getDefaultStore();
  store.set(
    storedValuesAtom,
    JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}') as Record<string, unknown>,
  );
  const unsubscribe = store.sub(storedValuesAtom, () => {
    void storage.setItem(STORAGE_KEY, JSON.stringify(store.get(storedValuesAtom)));
  });
  return () => {
    unsubscribe();
    store.set(storedValuesAtom, {});
  };
}
