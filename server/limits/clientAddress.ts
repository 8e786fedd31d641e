import {isIPv6} from 'node:net';

import ipaddr from 'ipaddr.js';

/** Returns the key that per-address limits count by. A subscriber controls a whole IPv6 /64, so that counts as one address. */
export function getClientAddress({ip}: {ip: string}): string {
  if (!isIPv6(ip)) {
    return ip;
  }
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress() ? address.toIPv4Address().toString() : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
