/** What an Excel number format, such as `#,##0.00 [$£-809]` or `00000`, adds to a cell's value. */

export interface NumberFormat {
  /** The currency or unit that the format shows, or ''. */
  unit: string;
  /** The tokens of a format that lays out an integer's digits, as for a code or a phone number. */
  mask: Token[] | null;
}

interface Token {
  text: string;
  isLiteral: boolean;
}

const TOKEN_PATTERN = /"[^"]*"|\[[^\]]*\]|[\\_*].|general|e[-+]|./gi;
const PLACEHOLDER_PATTERN = /^([0#?.,@]|general|e[-+])$/i;

function parseToken(source: string): Token {
  if (source.startsWith('"')) return { text: source.slice(1, -1), isLiteral: true };
  if (source.startsWith('\\')) return { text: source.slice(1), isLiteral: true };
  // `[$£-809]` is a symbol with a locale. Colours, conditions, `_` spacing and `*` fill show no text.
  if (/^[[_*]/.test(source))
    return { text: /^\[\$([^-\]]*)/.exec(source)?.[1] ?? '', isLiteral: true };
  return { text: source, isLiteral: !PLACEHOLDER_PATTERN.test(source) };
}

/** Reads the first section of `formatCode`, which applies to positive numbers. */
export function parseNumberFormat(formatCode: string): NumberFormat {
  const sources: string[] = formatCode.match(TOKEN_PATTERN) ?? [];
  const tokens = sources.slice(0, [...sources, ';'].indexOf(';')).map(parseToken);
  const literalText = tokens.map(({ text, isLiteral }) => (isLiteral ? text : ' ')).join('');
  const placeholders = tokens.map(({ text, isLiteral }) => (isLiteral ? '' : text)).join('');
  const hasCondition = /\[[<>=]/.test(formatCode);
  return {
    unit: (/[€£]/.exec(literalText) ?? /[\p{L}\p{Sc}%]+/u.exec(literalText))?.[0] ?? '',
    mask: /^[0#]+$/.test(placeholders) && !hasCondition ? tokens : null,
  };
}

/** The text that Excel shows for `decimal`, or `undefined` if the format has no mask for it. */
export function applyMask({ mask }: NumberFormat, decimal: string): string | undefined {
  if (!mask || !/^\d+$/.test(decimal)) return undefined;
  const firstPlaceholderIndex = mask.findIndex((token) => !token.isLiteral);
  const digits = [...decimal];
  return mask
    .reduceRight((shownText, { text, isLiteral }, index) => {
      if (isLiteral) return text + shownText;
      const shownDigits = digits.splice(index === firstPlaceholderIndex ? 0 : -1).join('');
      return (shownDigits || (text === '0' ? '0' : '')) + shownText;
    }, '')
    .trim();
}
