import { DAY_MS } from '@dosseh/domain';

/** Moves the server's clock, which also runs the maintenance jobs. */
export function advanceDays(server, dayCount) {
  return server.createCaller().sendRequest('POST', '/dev/clock', { advanceMs: dayCount * DAY_MS });
}

export async function deleteAndPurge(caller, resource, id) {
  await caller.deleteRecord(resource, id);
  await advanceDays(caller.server, 30);
}
