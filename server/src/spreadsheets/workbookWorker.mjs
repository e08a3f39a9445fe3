// The library blocks its thread for seconds on a large workbook, so it runs in a worker thread.
// Node loads this file as it is, which is why it is JavaScript. Its types are in workbookPool.ts.
import { Buffer } from 'node:buffer';
import readXlsxFile from 'read-excel-file/node';

function countCharacters(sheets) {
  let characterCount = 0;
  for (const cells of sheets.flatMap(({ data }) => data)) {
    for (const cell of cells) if (typeof cell === 'string') characterCount += cell.length;
  }
  return characterCount;
}

export async function parseWorkbook({ bytes, maxCharacterCount }) {
  const sheets = await readXlsxFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  // A workbook stores a repeated text once, but the reply copies it for each cell.
  if (countCharacters(sheets) > maxCharacterCount) return null;
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((cells, rowIndex) =>
      cells.some((cell) => cell !== null) ? { rowNumber: rowIndex + 1, cells } : [],
    ),
  }));
}
