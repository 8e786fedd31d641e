import {isIPv6} from 'node:net';

import ipaddr from 'ipaddr.js';

/** A proxy may forward any text as the address. */
const MAX_ADDRESS_LENGTH = 64;

/** Returns the key that per-address limits count by. A subscriber controls a whole IPv6 /64, so that counts as one address. */
export function getClientAddress(request: {ip: string}): string {
  const [ip] = request.ip.slice(0, MAX_ADDRESS_LENGTH).split('%');
  if (!isIPv6(ip)) {
    return ip;
  }
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress() ? address.toIPv4Address().toString() : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
