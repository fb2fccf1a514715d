// Renders the app icon, its Android layers and the splash image into assets/images/.
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { findChromium } = require('./findChromium');

const SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

const DEFINITIONS = `<defs>
  <linearGradient id="brand" x2="1" y2="1"><stop stop-color="#2067D9"/><stop offset="1" stop-color="#19235E"/></linearGradient>
  <mask id="page">
    <rect x="232" y="262" width="560" height="530" rx="116" fill="#fff"/>
    <path d="M382 222v70M642 222v70" stroke="#fff" stroke-width="64" stroke-linecap="round"/>
    <path d="M232 400h560" stroke="#000" stroke-width="26"/>
    <path d="M466 516l-52 160M610 516l-52 160" stroke="#000" stroke-width="76" stroke-linecap="round"/>
  </mask>
</defs>`;

/** @param {number} cornerRadius */
function drawBackground(cornerRadius) {
  return `<rect width="${SIZE}" height="${SIZE}" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

/**
 * Draws a calendar page with a ditto mark.
 * @param {number} scale
 */
function drawMark(scale) {
  const offset = (SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})"><rect width="${SIZE}" height="${SIZE}" fill="#fff" mask="url(#page)"/></g>`;
}

// Android masks an adaptive icon to its central 61%. The foreground is also the monochrome layer.
const IMAGES = {
  icon: drawBackground(0) + drawMark(1.05),
  'adaptive-icon-background': drawBackground(0),
  'adaptive-icon-foreground': drawMark(0.7),
  'notification-icon': drawMark(1.55),
  'splash-icon': drawBackground(290) + drawMark(1),
};

async function generateIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}" display="block">${DEFINITIONS}${content}</svg>`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: name !== 'icon',
    });
  }
  await browser.close();
}

generateIcons();
