// Draws the app icon, a bar chart of stacked coins, and renders its variants to assets/icon.
import path from 'node:path';

import { chromium } from '@playwright/test';
import { range } from 'd3-array';

import { getLaunchOptions } from './chromium';

const SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icon');
const EMERALD = ['#12D596', '#019A6A'];
const COIN_COUNTS = [2, 4, 6];
const COIN = { width: 196, height: 80, columnStep: 224, rowStep: 102 };

const VARIANTS = {
  light: { background: EMERALD, topCoin: '#04231A', coin: '#FFFFFF' },
  // iOS supplies the background of the dark icon, and colours the tinted one by its brightness.
  dark: { topCoin: '#FFFFFF', coin: '#12D596' },
  tinted: { background: ['#000000', '#000000'], topCoin: '#FFFFFF', coin: '#A3A3A3' },
  splash: { background: EMERALD, cornerRadius: 230, topCoin: '#04231A', coin: '#FFFFFF' },
};

function drawIcon({ background, cornerRadius = 0, topCoin, coin }) {
  const backdrop =
    background &&
    `<linearGradient id="fill" x2="0" y2="1">
       <stop stop-color="${background[0]}"/><stop offset="1" stop-color="${background[1]}"/>
     </linearGradient>
     <rect width="${SIZE}" height="${SIZE}" rx="${cornerRadius}" fill="url(#fill)"/>`;
  const coins = COIN_COUNTS.flatMap((coinCount, column) =>
    range(coinCount).map(
      (row) =>
        `<rect x="${190 + column * COIN.columnStep}" y="${727 - row * COIN.rowStep}"
           width="${COIN.width}" height="${COIN.height}" rx="${COIN.height / 2}"
           fill="${row === coinCount - 1 ? topCoin : coin}"/>`,
    ),
  );
  return `<svg width="${SIZE}" height="${SIZE}" style="position: absolute; inset: 0">
    ${backdrop ?? ''}${coins.join('')}
  </svg>`;
}

async function renderIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, variant] of Object.entries(VARIANTS)) {
    await page.setContent(drawIcon(variant));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
