/** Markup that is safe to embed. Only the `html` tag creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | false | Html | readonly Html[];

/** A template tag that escapes every interpolated string. `false` renders nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) };
}

function renderValue(value: HtmlValue): string {
  if (value === false) return '';
  if (typeof value !== 'object') return escapeText(String(value));
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}
