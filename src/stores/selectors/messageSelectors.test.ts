import { beforeEach, expect, it } from 'vitest';
import { LitigationRecords } from '../../../tests/support/litigationRecords';
import { completeScan } from '../../utils/scan';
import { scanLastMessages, scanUnreadCount } from './messageSelectors';

let records;

beforeEach(() => {
  records = new LitigationRecords();
});

function addUnreadMessage(clientId, sentAt) {
  const id = records.addRecord('messages', { clientId, text: 'متى الجلسة؟' });
  records.updateRecord('messages', id, { senderRole: 'client', sentAt, readAt: null });
  return id;
}

it('scanUnreadCount drops a message that was read after the first scan', () => {
  const [messageId] = [1, 2].map((sentAt) => addUnreadMessage(records.clientId, sentAt));
  completeScan(scanUnreadCount(records));

  records.updateRecord('messages', messageId, { readAt: 3 });

  expect(completeScan(scanUnreadCount(records))).toBe(1);
});

it('scanLastMessages moves a thread to the top when it gets a message', () => {
  addUnreadMessage(records.clientId, 1);
  const otherMessageId = addUnreadMessage(records.addRecord('clients', { name: 'هدى' }), 2);
  completeScan(scanLastMessages(records));

  const messageId = addUnreadMessage(records.clientId, 3);

  expect(completeScan(scanLastMessages(records)).map(({ id }) => id)).toEqual([messageId, otherMessageId]);
});
