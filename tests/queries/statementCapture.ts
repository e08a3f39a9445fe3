import { format } from 'mysql2/promise';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

const CHANNEL_NAMES = ['tracing:mysql2:query:start', 'tracing:mysql2:execute:start'];

/** Replaces each value with `?`, and shortens each list of several values to `?, ?`. */
function removeValues(statement) {
  return statement
    .replace(/'(?:[^'\\]|\\.|'')*'|\b\d+\b/g, '?')
    .replace(/\?(?:, \?)+/g, '?, ?')
    .replace(/\s+/g, ' ');
}

/** Returns the last instance of each distinct SELECT, UPDATE and DELETE that mysql2 sends while `work` runs. */
export async function captureStatements(work) {
  const statementsByTemplate = new Map();
  const recordStatement = ({ query, values }, channelName) => {
    const statement = channelName.includes('execute') ? format(query, values) : query;
    if (/^[\s(]*(SELECT|UPDATE|DELETE)\b/.test(statement))
      statementsByTemplate.set(removeValues(statement), statement);
  };
  for (const name of CHANNEL_NAMES) subscribe(name, recordStatement);
  await work();
  for (const name of CHANNEL_NAMES) unsubscribe(name, recordStatement);
  return [...statementsByTemplate].map(([template, statement]) => ({ template, statement }));
}
