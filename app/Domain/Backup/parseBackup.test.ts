import fixture from '@Test/fixtures/backup-v1.json';

import { parseBackup } from './parseBackup';

const text = JSON.stringify(fixture, null, 2);

function reverseKeys(_key: string, value: unknown) {
  return value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

function replaceFields(fields: object) {
  return JSON.stringify({ ...fixture, ...fields });
}

describe('parseBackup', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(fixture, null, '\t')],
    ['reordered keys', JSON.stringify(fixture, reverseKeys)],
  ])('reads the same data from a file with %s', (_variant, variantText) => {
    expect(parseBackup(variantText)).toEqual({ backup: fixture });
  });

  it.each([
    ['an empty file', '', 'is empty'],
    ['plain text', 'Shopping list', 'not a Dayring backup'],
    ['JSON from another app', '{"tasks":[]}', 'not a Dayring backup'],
    ['JSON null', 'null', 'not a Dayring backup'],
    ['a truncated file', text.slice(0, 400), 'incomplete'],
    ['a comment line', `// My plans\n${text}`, 'not valid JSON'],
    ['UTF-16', Buffer.from(text, 'utf16le').toString(), 'UTF-16'],
    ['a newer version', replaceFields({ schemaVersion: 2, tasks: {} }), 'newer version'],
    ['a missing list', replaceFields({ series: undefined }), '“series” is missing'],
    [
      'an invalid field',
      replaceFields({ tasks: [fixture.tasks[0], { ...fixture.tasks[1], startMin: 1440 }] }),
      '“startMin” in task 2',
    ],
    ['duplicate ids', replaceFields({ tasks: [fixture.tasks[0], fixture.tasks[0]] }), 'same id'],
  ])('names the cause when it rejects %s', (_variant, variantText, expectedCause) => {
    expect(parseBackup(variantText)).toEqual({ error: expect.stringContaining(expectedCause) });
  });
});
