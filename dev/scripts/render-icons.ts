// Renders the icons and splash images in assets/ from assets/mark.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '@dev/automation/chromium';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

interface Variant {
  fileName: string;
  /** The width and height in pixels. */
  size: number;
  /** The mark's width as a fraction of `size`. */
  markScale: number;
  lineColor: string;
  personColor: string;
  backgroundColor?: string;
}

const ON_GREEN = { lineColor: '#FFFFFF', personColor: '#9FE0C6' };
const SILHOUETTE = { lineColor: '#FFFFFF', personColor: '#FFFFFF' };
const ON_LIGHT = { lineColor: '#346556', personColor: '#5FAE92' };
const ON_DARK = { lineColor: '#F1F5F3', personColor: '#7FC7AE' };

// Android crops an adaptive icon to a circle of 61% of its width, and a splash image to a circle
// too, so those variants have wider margins.
const VARIANTS: Variant[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.56, ...ON_GREEN, backgroundColor: '#346556' },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.36, ...ON_GREEN },
  { fileName: 'monochrome-icon.png', size: 1024, markScale: 0.36, ...SILHOUETTE },
  { fileName: 'notification-icon.png', size: 96, markScale: 0.8, ...SILHOUETTE },
  { fileName: 'splash-light.png', size: 1024, markScale: 0.6, ...ON_LIGHT },
  { fileName: 'splash-dark.png', size: 1024, markScale: 0.6, ...ON_DARK },
];

function buildPage(markSvg: string, variant: Variant): string {
  return `<!doctype html>
    <style>
      html { background: ${variant.backgroundColor ?? 'transparent'} }
      body { margin: 0; height: 100vh; display: grid; place-items: center }
      svg { width: ${variant.markScale * 100}vw }
      .line { stroke: ${variant.lineColor} }
      .person { fill: ${variant.personColor} }
    </style>
    ${markSvg}`;
}

async function renderIcons(): Promise<void> {
  const markSvg = await readFile(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const variant of VARIANTS) {
      await page.setViewportSize({ width: variant.size, height: variant.size });
      await page.setContent(buildPage(markSvg, variant));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, variant.fileName),
        omitBackground: !variant.backgroundColor,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
