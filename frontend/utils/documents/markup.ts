/** HTML that we wrote. Only `html` makes it, so users' text can never pass for it. */
export interface Markup {
  readonly markup: string;
}

/** `null`, `undefined` and `false` print nothing, so that a part can be conditional. */
export type Content = Markup | string | number | null | undefined | false | readonly Content[];

function written(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content === 'object') {
    return 'markup' in content ? content.markup : content.map(written).join('');
  }
  return String(content).replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** A template whose every value is escaped, unless it is itself the result of `html`. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return { markup: parts.map((part, index) => part + written(values[index])).join('') };
}
