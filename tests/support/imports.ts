import writeXlsxFile from 'write-excel-file/node';

function postFile(caller, path, content, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', new Blob([content]), 'قضايا.csv');
  return caller.sendRequest('POST', path, form);
}

export function previewFile(caller, content, fields = {}) {
  return postFile(caller, '/imports/preview', content, fields);
}

export function importFile(caller, content, fields = {}) {
  return postFile(caller, '/imports', content, fields);
}

/** Returns a CSV file with one line for each object. The keys of all objects are its header. */
export function createCsv(...rows) {
  const headers = [...new Set(rows.flatMap(Object.keys))];
  const quoteValue = (value = '') => `"${String(value).replaceAll('"', '""')}"`;
  return [headers, ...rows.map((row) => headers.map((header) => quoteValue(row[header])))].join('\n');
}

/** `rowsBySheet` maps each sheet's name to its rows of cells. */
export function createWorkbook(rowsBySheet) {
  return writeXlsxFile(
    Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();
}
