import escapeHtml from 'escape-html';

/** Markup that is safe to send, as opposed to a string, which is text. */
export interface Html {
  markup: string;
}

type TemplateValue = string | Html | Html[];

function toMarkup(value: TemplateValue): string {
  if (typeof value === 'string') {
    return escapeHtml(value);
  }
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes every interpolated string. */
export function html(
  literals: TemplateStringsArray,
  ...values: TemplateValue[]
): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}
