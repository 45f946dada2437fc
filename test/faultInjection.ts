import type { KeyValueStorage } from '@Types/Services';

/** Makes each later write of `storage` throw if `shouldFail` accepts its zero-based index. */
export function injectWriteFaults(
  storage: KeyValueStorage,
  shouldFail: (writeIndex: number) => boolean = () => true,
) {
  const originalMethods = { ...storage };
  let writeCount = 0;
  for (const methodName of ['set', 'delete', 'clearAll'] as const) {
    storage[methodName] = (key = '', value = '') => {
      const writeIndex = writeCount++;
      if (shouldFail(writeIndex)) throw new Error(`Injected fault at writeIndex ${writeIndex}`);
      originalMethods[methodName](key, value);
    };
  }
  return {
    getWriteCount: () => writeCount,
    removeFaults: () => Object.assign(storage, originalMethods),
  };
}
