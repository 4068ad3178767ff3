/** Markup that is safe to print. Only the `html` template tag creates it. */
export interface Html {
  readonly markup: string;
}

/** A string is text, with its line breaks. `false` and `undefined` render nothing. */
export type HtmlContent = Html | string | false | undefined | readonly HtmlContent[];

function escapeText(text: string): string {
  return text
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/\n/g, '<br>');
}

function renderContent(content: HtmlContent): string {
  if (!content) return '';
  if (typeof content === 'string') return escapeText(content);
  return 'markup' in content ? content.markup : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderContent(contents[index])).join(''),
  };
}
