/** Card details travel only over https. `ownOrigin` admits the demo's bank, which the portal serves. */
export function isSafeBankAddress(address: string, ownOrigin: string | null): boolean {
  return (
    /^https:\/\//i.test(address) || (ownOrigin !== null && address.startsWith(`${ownOrigin}/`))
  );
}
