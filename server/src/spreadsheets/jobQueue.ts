import createLimiter from 'p-limit';

/** An import or a preview holds all of its rows in memory, so a process runs two at a time and queues the rest. */
export const runSpreadsheetJob = createLimiter(2);
