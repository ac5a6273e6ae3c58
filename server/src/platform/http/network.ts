import ipaddr from 'ipaddr.js';

/** One household gets a whole IPv6 /64, so that is what counts as its address. */
export function networkOf(address: string): string {
  if (!address.includes(':') || !ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
