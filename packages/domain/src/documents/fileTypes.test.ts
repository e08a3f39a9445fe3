import { expect, it } from 'vitest';
import { formatFileName, MIME_TYPES } from './fileTypes';

it.each([
  ['حكم 1245/2026', 'حكم 1245-2026.pdf'],
  ['../عقد\r\n50%', '-عقد--50-.pdf'],
  ['عقد\u202eexe.', 'عقدexe.pdf'],
  ['...', '_.pdf'],
])('names the file of the title %j', (title, expected) => {
  expect(formatFileName(title, MIME_TYPES.pdf)).toBe(expected);
});

it('keeps a file name within 255 bytes', () => {
  expect(new TextEncoder().encode(formatFileName('⚖️📄'.repeat(100), MIME_TYPES.docx)).length).toBeLessThan(
    256,
  );
});
