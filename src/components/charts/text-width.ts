import max from 'lodash/max';

import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

/** The mean width of Inter's digits and separators, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

/** Estimates the width of the longest of `texts`, so that a chart can be laid out in one pass. */
export function estimateMaxTextWidth(
  texts: readonly string[],
  variant: TextVariant,
  fontScale: number,
): number {
  const characterCount = max(texts.map((text) => text.length)) ?? 0;
  return characterCount * TEXT_STYLES[variant].fontSize * CHARACTER_WIDTH_RATIO * fontScale;
}
