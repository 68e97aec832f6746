import { gzipSync } from 'node:zlib';

/** The gzipped size of all the JavaScript that the page has fetched so far. */
export async function gzippedScriptBytes(page) {
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  const scripts = [...new Set(loaded)].filter((url) => url.endsWith('.js'));
  const sizes = await Promise.all(
    scripts.map(async (url) => gzipSync(await (await fetch(url)).text()).length),
  );
  return sizes.reduce((sum, size) => sum + size);
}
