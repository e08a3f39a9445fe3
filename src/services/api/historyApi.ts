import { historyPageSchema, type HistoryPage, type HistorySubject } from '@dosseh/domain';
import type { ApiClient } from './apiClient';

export function fetchHistoryPage(
  api: ApiClient,
  { resource, id }: HistorySubject,
  cursor: string,
): Promise<HistoryPage> {
  return api.sendRequest(historyPageSchema, { url: `/${resource}/${id}/history`, params: { cursor } });
}
