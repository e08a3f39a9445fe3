/** Markup that is safe to insert unchanged. Only the `html` tag creates it. */
class SafeHtml {
  constructor(readonly markup: string) {}
}
export type Html = SafeHtml;

/** `false`, `null` and `undefined` render nothing. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (value instanceof SafeHtml) return value.markup;
  if (typeof value === 'object') return value.map(renderValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value except the result of another `html` tag. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new SafeHtml(literals.map((literal, index) => literal + renderValue(values[index])).join(''));
}
