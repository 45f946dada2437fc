import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceBackupFiles } from './deviceBackupFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function stubPickedFile(text: string) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

async function shareText(text: string) {
  await deviceBackupFiles.shareFile('backup.json', text);
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe('shareFile', () => {
  it('shares a file that holds the text', async () => {
    expect(await (await shareText('{"a":"é"}')).text()).toBe('{"a":"é"}');
  });

  it('leaves no copy after deleteExportedFiles', async () => {
    const file = await shareText('{}');

    deviceBackupFiles.deleteExportedFiles();

    expect(file.exists).toBe(false);
  });
});

describe('pickFile', () => {
  it.each([
    [4, { status: 'read', text: 'abcd' }],
    [3, { status: 'tooLarge' }],
  ])('with maxByteCount %i resolves a 4-byte file to %j', async (maxByteCount, expectedResult) => {
    stubPickedFile('abcd');

    expect(await deviceBackupFiles.pickFile(maxByteCount)).toEqual(expectedResult);
  });

  it('deletes the cached copy', async () => {
    const file = stubPickedFile('abcd');

    await deviceBackupFiles.pickFile(4);

    expect(file.exists).toBe(false);
  });

  it('reports a cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceBackupFiles.pickFile(4)).toEqual({ status: 'cancelled' });
  });
});
