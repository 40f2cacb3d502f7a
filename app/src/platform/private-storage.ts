import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'private:';

/** Device storage for one session. Once closed, a late write cannot bring its data back. */
export interface PrivateStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  close(): void;
}

export function openPrivateStorage(): PrivateStorage {
  let isOpen = true;
  return {
    getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
    async setItem(key, value) {
      if (isOpen) await AsyncStorage.setItem(KEY_PREFIX + key, value);
    },
    removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
    close() {
      isOpen = false;
    },
  };
}

export async function erasePrivateStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const privateKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(privateKeys.map((key) => AsyncStorage.removeItem(key)));
}
