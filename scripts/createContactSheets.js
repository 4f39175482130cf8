// Lays screenshots/<language>/<feature>/*.png out as screenshots/sheets/<feature>-<language>-<n>.png.
// Arguments limit it to those features.
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@baulkline/domain';
import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './getChromiumLaunchOptions.js';

const SHEET_LAYOUTS = { en: { columnCount: 5, rowCount: 1 }, pl: { columnCount: 5, rowCount: 2 } };
const selectedFeatures = process.argv.slice(2);

function createSheetHtml(directory, fileNames, columnCount) {
  const figures = fileNames.map((fileName) => {
    const image = readFileSync(`${directory}/${fileName}`, 'base64');
    return `<div><img src="data:image/png;base64,${image}" style="border:1px solid #334"><br>${fileName}</div>`;
  });
  return `<body style="display:inline-grid;grid-template-columns:repeat(${columnCount},max-content);
    gap:10px;margin:0;padding:10px;background:#000;color:#ccc;font:13px sans-serif">${figures.join('')}`;
}

const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage({ viewport: { width: 2100, height: 1300 } });
for (const language of LANGUAGES.filter((code) => existsSync(`screenshots/${code}`))) {
  const { columnCount, rowCount } = SHEET_LAYOUTS[language];
  const features = readdirSync(`screenshots/${language}`).filter(
    (feature) => selectedFeatures.length === 0 || selectedFeatures.includes(feature),
  );
  for (const feature of features) {
    const directory = `screenshots/${language}/${feature}`;
    const fileNames = readdirSync(directory).sort();
    for (let sheetNumber = 1; fileNames.length > 0; sheetNumber += 1) {
      const path = `screenshots/sheets/${feature}-${language}-${sheetNumber}.png`;
      await page.setContent(
        createSheetHtml(directory, fileNames.splice(0, columnCount * rowCount), columnCount),
      );
      await page.locator('body').screenshot({ path });
      console.log(path);
    }
  }
}
await browser.close();
