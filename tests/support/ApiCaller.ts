import { createChange, decodeTable } from '@dosseh/domain';
import { randomUUID } from 'node:crypto';

/** Calls the API over HTTP with one token, or with none. */
export class ApiCaller {
  constructor(
    readonly server,
    readonly token = null,
  ) {}

  /** `body` is sent as JSON unless it is a FormData. */
  async sendRequest(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const hasJson = text !== '' && response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      text,
      body: hasJson ? JSON.parse(text) : undefined,
    };
  }

  createChange(resource, id, fields, timestamp = this.server.clock.getTime()) {
    return createChange({ resource, id, fields }, randomUUID(), timestamp);
  }

  postRecord(resource, fields, id = randomUUID()) {
    return this.sendRequest('POST', `/${resource}`, this.createChange(resource, id, fields));
  }

  /** Like `postRecord`, but returns the record and throws on a refusal. */
  async createRecord(resource, fields, id?) {
    const response = await this.postRecord(resource, fields, id);
    if (response.status !== 201) throw new Error(`POST /${resource} failed: ${response.text}`);
    return response.body;
  }

  /** Also creates a client, unless `fields` name one. */
  async createCase(fields = {}) {
    const clientId =
      fields.clientId ?? (await this.createRecord('clients', { name: 'أحمد عبد الله منصور' })).id;
    const citation = { caseNumber: '1245', caseYear: 2026, classification: 'مدني كلي' };
    return this.createRecord('cases', {
      clientId,
      court: 'محكمة جنوب القاهرة الابتدائية',
      level: 'primary',
      ...citation,
      ...fields,
    });
  }

  patchRecord(resource, id, fields, timestamp?) {
    return this.sendRequest(
      'PATCH',
      `/${resource}/${id}`,
      this.createChange(resource, id, fields, timestamp),
    );
  }

  deleteRecord(resource, id) {
    return this.sendRequest(
      'DELETE',
      `/${resource}/${id}?changeId=${randomUUID()}&timestamp=${this.server.clock.getTime()}`,
    );
  }

  getRecord(resource, id) {
    return this.sendRequest('GET', `/${resource}/${id}`);
  }

  async listRecords(resource, query = {}) {
    return (await this.sendRequest('GET', `/${resource}?${new URLSearchParams({ limit: '1000', ...query })}`))
      .body.items;
  }

  async pushChanges(changes) {
    return (await this.sendRequest('POST', '/sync/push', { changes })).body.results;
  }

  /** Returns one page, with its tables decoded into `records` by resource. */
  async pullPage(cursor = '') {
    const { body, text } = await this.sendRequest('GET', `/sync/pull?cursor=${cursor}`);
    const records = Object.fromEntries(
      body.tables.map(({ resource, columns }) => [resource, decodeTable(resource, columns)]),
    );
    return { ...body, records, text };
  }
}
