const KANGXI_RADICAL = /[\u2F00-\u2FD5]/g;

/** Returns each page's size in points, its text, and the box of each text run. */
export async function readPdfPages(buffer) {
  // pdf.js is an ES module, and Playwright loads the tests as CommonJS.
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(buffer), verbosity: 0 })
    .promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return pages;
}

async function readPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  // Normalization would hide a kanji that was printed as a variant.
  const { items } = await page.getTextContent({ disableNormalization: true });
  return {
    width,
    height,
    text: replaceRadicals(
      items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''),
    ),
    textRuns: items.map(item => {
      const [left, bottom] = item.transform.slice(4);
      const [right, top] = [left + item.width, bottom + item.height];
      return { text: item.str, left, right, bottom, top };
    }),
  };
}

// Noto Sans CJK has one glyph for 田 and the radical U+2F65. Chromium maps it to
// the radical and writes the kanji as ActualText, which pdf.js ignores.
function replaceRadicals(text) {
  return text.replace(KANGXI_RADICAL, radical => radical.normalize('NFKC'));
}

export function joinPageTexts(pages) {
  return pages.map(page => page.text).join('\n');
}
