/**
 * The result of parsing one cell. `remainder` is the part of the cell that the field cannot hold.
 * `problem` completes a sentence that starts with the header and the cell, such as "isn’t a date".
 */
export type Reading<Value> = { value?: Value; remainder?: string } | { problem: string };

/** The evidence of one cell: the format that it proves, or that it has two readings. */
export type FormatEvidence<Format> = Format | 'ambiguous' | undefined;

/** Reports whether `text` stands for an empty cell, as "N/A" does. */
export function isPlaceholder(text: string): boolean {
  return /^(?:#?n\/?a|null|none|nil|nan|\\n|unknown|[-–—?.]+|--none--)$/i.test(text);
}
