// Renders the icons and the splash image in assets/ from the brand mark.
import { chromium } from '@playwright/test';

import { createBrandMarkSvg } from '../src/theme/brandMark.js';
import { colors } from '../src/theme/tokens.js';

import { getChromiumLaunchOptions } from './getChromiumLaunchOptions.js';

const ICON_BACKGROUND = `radial-gradient(circle at 50% 0, ${colors.surfaceSelected}, ${colors.background} 85%)`;

// Android crops adaptive icons and splash images to a circle of two thirds of their size.
const ASSETS = [
  { name: 'icon', size: 1024, markWidth: '78%', background: ICON_BACKGROUND },
  { name: 'adaptive-icon', size: 1024, markWidth: '54%' },
  { name: 'monochrome-icon', size: 1024, markWidth: '54%', color: '#FFFFFF' },
  { name: 'notification-icon', size: 96, markWidth: '96%', color: '#FFFFFF' },
  { name: 'splash', size: 1024, markWidth: '80%' },
];

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const { name, size, markWidth, background = 'none', color } of ASSETS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0;height:100vh;display:grid;place-items:center;
    background:${background}"><div style="width:${markWidth}">${createBrandMarkSvg(color)}</div>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
