import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@Types/Services';

export function createDeviceStorage(id: string): KeyValueStorage {
  let instance: MMKV | undefined;

  // Opening the file can throw. On first use, that happens inside the error boundary.
  function getInstance(): MMKV {
    instance ??= createMMKV({ id, recoveryStrategy: 'recover-on-error' });
    return instance;
  }

  return {
    get: (key) => getInstance().getString(key),
    set: (key, value) => getInstance().set(key, value),
    delete: (key) => getInstance().remove(key),
    clearAll: () => getInstance().clearAll(),
  };
}
