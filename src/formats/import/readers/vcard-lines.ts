import { decodeText } from './text-decoding';

const QUOTED_PRINTABLE_LINE = /^[^:]*QUOTED-PRINTABLE[^:]*:/i;
const CHARSET_PARAMETER = /;CHARSET=([\w-]+)/i;
const ENCODING_PARAMETERS = /;(?:CHARSET=[\w-]+|(?:ENCODING=)?QUOTED-PRINTABLE)/gi;
/** The 2.1 form `;CELL`, which later versions write as `;TYPE=CELL`. */
const BARE_PARAMETER = /;([\w-]+)(?=;|$)/g;
/** A file whose line ends were converted twice, to CR CR LF, has two line breaks in each fold. */
const LINE_FOLD = /\n\n?[ \t]/g;

/** Joins the lines of each quoted-printable value, which continue after a trailing "=". */
function joinSoftLineBreaks(lines: readonly string[]): string[] {
  const joinedLines: string[] = [];
  let parts: string[] = [];
  for (const line of lines) {
    const trimmedLine = line.trimEnd();
    if (trimmedLine.endsWith('=') && (parts.length > 0 || QUOTED_PRINTABLE_LINE.test(line))) {
      parts.push(trimmedLine.slice(0, -1));
    } else {
      joinedLines.push(parts.join('') + line);
      parts = [];
    }
  }
  return [...joinedLines, parts.join('')];
}

function decodeQuotedPrintable(value: string, charset: string): string {
  const binaryText = value.replace(/=([\dA-F]{2})/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  const bytes = Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
  return decodeText(bytes, charset);
}

/** Rewrites a vCard 2.1 line in the syntax of 3.0. */
function upgradeLine(line: string, isVersion21: boolean): string {
  const [head = '', ...valueParts] = line.split(':');
  const rawValue = valueParts.join(':');
  const isEncoded = QUOTED_PRINTABLE_LINE.test(line);
  if (valueParts.length === 0 || !(isEncoded || isVersion21)) return line;
  const charset = CHARSET_PARAMETER.exec(head)?.[1] ?? 'utf-8';
  const value = isEncoded ? decodeQuotedPrintable(rawValue, charset) : rawValue;
  // In 2.1 a backslash is literal, except before a separator.
  const escapedValue = value.replace(/\\(?![;,:])/g, '\\\\').replace(/\r\n?|\n/g, '\\n');
  return `${head.replace(ENCODING_PARAMETERS, '').replace(BARE_PARAMETER, ';TYPE=$1')}:${escapedValue}`;
}

/** Returns the unfolded lines of one card, in the syntax of vCard 3.0 or 4.0. */
export function listContentLines(card: string): string[] {
  const isVersion21 = /^VERSION:\s*2\.1/im.test(card);
  return joinSoftLineBreaks(card.split('\n'))
    .join('\n')
    .replace(LINE_FOLD, '')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => upgradeLine(line, isVersion21));
}
