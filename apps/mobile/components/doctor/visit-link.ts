import type { Href } from 'expo-router';

/** With `call`, the page opens in the call, and a reload returns to it. */
export function visitLink(id: string, { call = false } = {}): Href {
  return { pathname: '/doctor/visits/[id]', params: { id, ...(call && { call: 'on' }) } };
}
