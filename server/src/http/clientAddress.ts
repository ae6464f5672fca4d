import ipaddr from 'ipaddr.js';

/** A subscriber can choose any address within the prefix that their provider delegates, usually a /56 or a /64. */
const IPV6_PREFIX_LENGTH = 56;

/** The subject of per-IP rate limits: an IPv4 address, or the prefix of an IPv6 address. */
export function getClientNetwork(address = ''): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsedAddress = ipaddr.process(address);
  if (parsedAddress.kind() === 'ipv4') return parsedAddress.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}
