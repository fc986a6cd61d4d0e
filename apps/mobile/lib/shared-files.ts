/** A page to be shared as a PDF. */
export interface Printable {
  /** Without an extension. */
  fileName: string;
  title: string;
  /** Phones come with an Armenian font. A computer may have none, and passes its address. */
  render(armenianFontUrl?: string): string;
}
