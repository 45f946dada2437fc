import { createMMKV } from 'react-native-mmkv';

import { createDeviceStorage } from './deviceStorage';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ getString: jest.fn(), remove: jest.fn() })),
}));

describe('createDeviceStorage', () => {
  it('does not open the file before its first use', () => {
    createDeviceStorage('dayring');

    expect(createMMKV).not.toHaveBeenCalled();
  });

  it('opens one instance that recovers a damaged file', () => {
    const storage = createDeviceStorage('dayring');

    storage.get('tasks');
    storage.delete('tasks');

    expect(jest.mocked(createMMKV).mock.calls).toEqual([
      [{ id: 'dayring', recoveryStrategy: 'recover-on-error' }],
    ]);
  });
});
