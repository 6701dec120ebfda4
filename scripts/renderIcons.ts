import { chromium } from '@playwright/test';
import { PALETTES, type Palette } from '../src/theme/palette';

interface IconFile {
  name: string;
  pixelSize: number;
  /** Side of the square view box, in the units of the drawing. */
  viewSize: number;
  content: string;
}

// The drawing is centred on the origin and fits a circle of diameter 256.
const VIEWFINDER_PATH = 'M-82-50v-18a22 22 0 0 1 22-22h18M82-50v-18a22 22 0 0 0-22-22h-18';
const BARS_PATH = 'M-28-19h9v52h-9zM-14-19h5v52h-5zM-4-19h12v52h-12zM13-19h4v52h-4zM22-19h6v52h-6z';
const PACK_BOUNDS = 'x="-54" y="-62" width="108" height="138" rx="20"';
const LABEL_BOUNDS = 'x="-39" y="-30" width="78" height="74" rx="11"';
const SHELF_BOUNDS = 'x="-92" y="76" width="184" height="16" rx="8"';

function drawViewfinder(color: string): string {
  return `<path d="${VIEWFINDER_PATH}" fill="none" stroke="${color}" stroke-width="12" stroke-linecap="round"/>`;
}

/** A pack on a shelf, inside a viewfinder. */
function drawLogo({ primary, success, warning, textPrimary, textOnFill }: Palette): string {
  return `
    ${drawViewfinder(textPrimary)}
    <rect ${SHELF_BOUNDS} fill="${warning.fill}"/>
    <rect ${PACK_BOUNDS} fill="${primary.fill}"/>
    <rect ${LABEL_BOUNDS} fill="${PALETTES.dark.textPrimary}"/>
    <path d="${BARS_PATH}" fill="${textOnFill}"/>
    <rect x="-80" y="2" width="160" height="10" rx="5" fill="${success.fill}"/>`;
}

/** Android uses only the alpha channel of themed and notification icons. */
function drawSilhouette(): string {
  return `
    <mask id="label"><rect ${PACK_BOUNDS} fill="white"/><rect ${LABEL_BOUNDS} fill="black"/></mask>
    ${drawViewfinder('white')}
    <g fill="white"><rect ${SHELF_BOUNDS}/><rect ${PACK_BOUNDS} mask="url(#label)"/><path d="${BARS_PATH}"/></g>`;
}

function drawTile(cornerRadius: number): string {
  const { dark } = PALETTES;
  return `<rect x="-50%" y="-50%" width="100%" height="100%" rx="${cornerRadius}" fill="${dark.background}"/>${drawLogo(dark)}`;
}

// Android masks an adaptive icon to a circle of 66/108 of its side.
const ADAPTIVE_VIEW_SIZE = 440;

const ICON_FILES: IconFile[] = [
  { name: 'icon', pixelSize: 1024, viewSize: 264, content: drawTile(0) },
  { name: 'favicon', pixelSize: 96, viewSize: 232, content: drawTile(48) },
  { name: 'adaptive-icon', pixelSize: 1024, viewSize: ADAPTIVE_VIEW_SIZE, content: drawLogo(PALETTES.dark) },
  { name: 'monochrome-icon', pixelSize: 1024, viewSize: ADAPTIVE_VIEW_SIZE, content: drawSilhouette() },
  { name: 'notification-icon', pixelSize: 96, viewSize: 208, content: drawSilhouette() },
  { name: 'splash-dark', pixelSize: 1024, viewSize: 256, content: drawLogo(PALETTES.dark) },
  { name: 'splash-light', pixelSize: 1024, viewSize: 256, content: drawLogo(PALETTES.light) },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  const page = await browser.newPage();
  for (const { name, pixelSize, viewSize, content } of ICON_FILES) {
    const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
    await page.setViewportSize({ width: pixelSize, height: pixelSize });
    await page.setContent(`<body style="margin:0"><svg viewBox="${viewBox}" style="display:block">${content}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
