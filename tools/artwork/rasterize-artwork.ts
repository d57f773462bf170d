// Renders assets/art/*.svg to assets/images/. A sky has hundreds of SVG nodes, each of which
// react-native-svg would mount as a native view; an image is one view and no JavaScript.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from '../find-chromium';

const SOURCE_DIRECTORY = 'assets/art';
const OUTPUT_DIRECTORY = 'assets/images';
const ICON_SOURCE_NAME = 'app-icon';
const IPHONE_PIXEL_RATIO = 3;

interface RenderJob {
  sourceName: string;
  outputName: string;
  css: string;
  isOpaque?: boolean;
}

const ICON_JOBS: RenderJob[] = [
  // The App Store rejects an icon that has an alpha channel.
  { sourceName: ICON_SOURCE_NAME, outputName: 'icon', css: '', isOpaque: true },
  { sourceName: ICON_SOURCE_NAME, outputName: 'splash', css: 'zoom: 0.5; border-radius: 22.5%' },
];

async function renderImage(page: Page, job: RenderJob): Promise<void> {
  const svg = await readFile(path.join(SOURCE_DIRECTORY, `${job.sourceName}.svg`), 'utf8');
  await page.setContent(`<style>body > svg { display: block; ${job.css} }</style>${svg}`);
  await page.locator('body > svg').screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${job.outputName}.png`),
    omitBackground: !job.isOpaque,
  });
}

async function rasterizeArtwork(): Promise<void> {
  const artworkJobs = (await readdir(SOURCE_DIRECTORY))
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => name !== ICON_SOURCE_NAME)
    .map((name) => ({ sourceName: name, outputName: name, css: `zoom: ${IPHONE_PIXEL_RATIO}` }));

  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 2048, height: 2048 } });
  for (const job of [...artworkJobs, ...ICON_JOBS]) await renderImage(page, job);
  await browser.close();
}

void rasterizeArtwork();
