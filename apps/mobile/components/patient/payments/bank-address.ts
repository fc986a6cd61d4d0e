/** Card details travel only over https. `ownOrigin` admits the demo's bank, which the portal serves. */
export function isSafeBankAddress(address: string, ownOrigin: string | null): boolean {
  return (
    /^https:\/\//i.test(address) || (ownOrigin !== null && address.startsWith(`${ownOrigin}/`))
  );
}

/** A link in a scheme of some app's own, such as a bank's, and not one that a browser would load. */
export function isAppLink(address: string): boolean {
  const scheme = /^([a-z][a-z\d+.-]*):/i.exec(address)?.[1];
  return scheme !== undefined && !/^(https?|ftp|file|content|data|blob|javascript)$/i.test(scheme);
}
