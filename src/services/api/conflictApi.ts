import { conflictReportSchema, type ConflictQuery, type ConflictReport } from '@dosseh/domain';
import type { ApiClient } from './apiClient';

export function fetchConflictReport(
  api: ApiClient,
  { name, party }: ConflictQuery,
  signal: AbortSignal,
): Promise<ConflictReport> {
  return api.sendRequest(conflictReportSchema, {
    method: 'post',
    url: '/conflicts/check',
    data: { name, party },
    signal,
  });
}
