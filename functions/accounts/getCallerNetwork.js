import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address) {
  const [head, tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...zeroGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/**
 * Returns the caller's IPv4 address or IPv6 /64 prefix (one subscriber owns a whole prefix).
 * Google's front end appends the address to X-Forwarded-For; earlier entries come from the
 * client. Returns null for a request that passed through no proxy.
 */
export function getCallerNetwork(rawRequest) {
  const address = rawRequest?.headers['x-forwarded-for']?.split(',').at(-1).trim();
  if (!address) {
    return null;
  }
  return isIPv6(address) ? getIpv6Prefix(address) : address;
}
