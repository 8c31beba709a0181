// HTML in which every value is escaped, unless it is itself markup made here.
import escapeHtml from 'escape-html';

export class Markup {
  constructor(readonly source: string) {}
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  return content || content === 0 ? escapeHtml(String(content)) : '';
}

export const markup = (fixed: TemplateStringsArray, ...values: Content[]): Markup =>
  new Markup(fixed.map((text, index) => text + sourceOf(values[index])).join(''));

/** What a person typed keeps its line breaks and its own direction of writing. */
export const typed = (text: string | null | undefined): Content => text && markup`<bdi>${text}</bdi>`;

/** A table's heading repeats on each page that it runs onto. */
export const table = (name: string, headings: string[], rows: Content[][]): Markup =>
  markup`<table class="${name}"><thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
<tbody>${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>\n`)}</tbody></table>`;
