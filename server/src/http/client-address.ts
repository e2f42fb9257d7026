import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the client's IPv4 address, or the /64 prefix of its IPv6 address, since one client controls a whole /64. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
