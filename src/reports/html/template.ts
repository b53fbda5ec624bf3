import escape from 'lodash/escape';

/** Markup in which every interpolated value has been escaped. */
export interface Html {
    readonly markup: string;
}

/** Strings and numbers are text. Null, undefined and false render nothing. */
export type HtmlContent = Html | string | number | false | null | undefined | readonly HtmlContent[];

function renderContent(content: HtmlContent): string {
    if (content === null || content === undefined || content === false) return '';
    if (typeof content !== 'object') return escape(String(content));
    return 'markup' in content ? content.markup : content.map(renderContent).join('');
}

/** A template tag that escapes every interpolated value except other `Html`. Quote every attribute. */
export function html(literals: TemplateStringsArray, ...values: readonly HtmlContent[]): Html {
    return { markup: literals.map((literal, index) => literal + renderContent(values[index])).join('') };
}
