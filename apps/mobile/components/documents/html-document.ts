import type { Language } from '@portal/contract';
import escapingTag from 'html-template-tag';
import { colors } from '@/components/ui/theme';
import type { Printable } from '@/lib/shared-files';

/** Markup that is safe to insert. Only the `html` tag makes it. */
class Markup {
  constructor(readonly source: string) {}
}
export type Html = Markup;

type Content = Html | string | number | false | null | undefined | Content[];

interface HtmlDocument {
  /** Without an extension. */
  fileName: string;
  title: string;
  body: Html;
  language: Language;
}

function render(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(render).join('');
  if (content === false || content === null || content === undefined) return '';
  return escapingTag`${String(content)}`;
}

/** Escapes every value, except markup made by this tag. Attributes must be quoted. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return new Markup(parts.map((part, index) => part + render(values[index])).join(''));
}

export function detailsTable(rows: (readonly [label: string, value: Content])[]): Html {
  return html`<table>
    ${rows.map(
      ([label, value]) =>
        html`<tr>
          <th scope="row">${label}</th>
          <td>${value}</td>
        </tr>`,
    )}
  </table>`;
}

const STYLE = new Markup(`
  @page { size: A4; margin: 18mm; }
  body { margin: 0; color: ${colors.heading}; font: 11pt/1.45 system-ui, Roboto, Armenian, sans-serif;
    font-variant-ligatures: none; overflow-wrap: anywhere; }
  h1 { margin: 0 0 6mm; font-size: 19pt; }
  h2 { margin: 7mm 0 2mm; font-size: 13pt; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 2mm 4mm 2mm 0; border-bottom: 1px solid ${colors.line}; text-align: left; vertical-align: top; }
  th { width: 35%; font-weight: normal; }
`);

function renderDocument({ title, body, language }: HtmlDocument, armenianFontUrl?: string): string {
  const fontFace = `@font-face { font-family: Armenian; src: url(${JSON.stringify(armenianFontUrl)}); }`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}</title>
        <style>
          ${armenianFontUrl && new Markup(fontFace)}
          ${STYLE}
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`.source;
}

export function printable(content: HtmlDocument): Printable {
  const { fileName, title } = content;
  return { fileName, title, render: (fontUrl) => renderDocument(content, fontUrl) };
}
