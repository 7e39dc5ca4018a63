import type {Browser} from 'playwright-core';

export interface Screenshot {
  name: string;
  image: Buffer;
}

const COLUMN_COUNT = 4;
const SCREENSHOTS_PER_SHEET = 8;
const GAP = 16;

const STYLES = `
  body { display: flex; flex-wrap: wrap; gap: ${GAP}px; margin: ${GAP}px; background: #d5dae1; }
  figure { margin: 0; font: bold 14px/24px sans-serif; }
  img { display: block; border-radius: 28px; }`;

function renderFigure({name, image}: Screenshot): string {
  return `<figure><figcaption>${name}</figcaption><img src="data:image/png;base64,${image.toString('base64')}"></figure>`;
}

/** Saves `screenshots` side by side as `<basePath>-1.png` and so on, and returns those paths. */
export async function saveContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  width: number,
  basePath: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const paths: string[] = [];
  for (
    let start = 0;
    start < screenshots.length;
    start += SCREENSHOTS_PER_SHEET
  ) {
    const figures = screenshots
      .slice(start, start + SCREENSHOTS_PER_SHEET)
      .map(renderFigure);
    const columnCount = Math.min(figures.length, COLUMN_COUNT);
    const path = `${basePath}-${paths.length + 1}.png`;
    await page.setViewportSize({
      width: columnCount * (width + GAP) + GAP,
      height: 600,
    });
    await page.setContent(`<style>${STYLES}</style>${figures.join('')}`);
    await page.screenshot({path, fullPage: true});
    paths.push(path);
  }
  await page.close();
  return paths;
}
