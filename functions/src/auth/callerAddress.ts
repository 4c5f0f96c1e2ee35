import type { IncomingHttpHeaders } from 'node:http';
import ipaddr from 'ipaddr.js';

/** One subscriber controls a whole /64 network: the first four 16-bit groups. */
const IPV6_NETWORK_GROUP_COUNT = 4;

/**
 * Identifies a caller for rate limiting. Google's front end appends the address that it saw to
 * X-Forwarded-For, so only the last entry is trusted; the client controls the earlier ones.
 * Requests without a valid entry share one identifier.
 */
export function getCallerAddress(headers: IncomingHttpHeaders): string {
  const lastEntry = String(headers['x-forwarded-for']).split(',').at(-1)?.trim() ?? '';
  if (!ipaddr.isValid(lastEntry)) return 'unknown';
  const address = ipaddr.process(lastEntry);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_GROUP_COUNT).join(':')
    : address.toString();
}
