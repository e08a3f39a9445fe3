import { createRecord } from '../access/recordRows';
import { createRequest } from '../access/routeRows';

function findAcceptedCallerName({ callers }, { refusals = {} }) {
  return Object.keys(callers).findLast((name) => refusals[name] === undefined);
}

/**
 * Creates what a row of the access table needs in `office`. Returns a function that sends the request as
 * `row.callerName`, or else as an accepted caller, and throws unless it succeeds.
 */
export async function prepareRequest(route, row, office) {
  const id = row.resource ? await createRecord(office, row.resource) : row.id;
  const request = await createRequest(route, { ...row, id }, office);
  const caller = office.callers[row.callerName ?? findAcceptedCallerName(office, row)];
  return async () => {
    const response = await caller.sendRequest(...request).catch((cause) => {
      throw new Error(`${route} got no complete response`, { cause });
    });
    if (response.status !== row.status)
      throw new Error(`${route} answered ${response.status}: ${response.text}`);
    return response;
  };
}
