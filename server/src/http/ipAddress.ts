import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;

/** Returns the subject of a per-address limit. One IPv6 subscriber holds a whole /64, which counts as one address. */
export function getAddressKey({ ip = '' }: Pick<Request, 'ip'>): string {
  return ipaddr.isValid(ip) ? ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.') : ip;
}
