import { expect, it } from 'vitest';
import { getAddressKey } from './ipAddress';

it.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
])('%s shares a limit with %s', (first, second) => {
  expect(getAddressKey({ ip: first })).toBe(getAddressKey({ ip: second }));
});

it.each([
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
])('%s shares no limit with %s', (first, second) => {
  expect(getAddressKey({ ip: first })).not.toBe(getAddressKey({ ip: second }));
});
