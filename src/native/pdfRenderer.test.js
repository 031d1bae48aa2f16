import { readdirSync } from 'node:fs';

import { fakeDevice } from '../../test/native/fakeDevice';
import '../../test/native/fakeFileSystem';
import {
  fakeHtmlToPdf,
  RENDERED_BASE64,
} from '../../test/native/fakeHtmlToPdf';
import {
  createNativeError,
  describeOnPlatform,
} from '../../test/native/nativeModules';
import { pdfRenderer } from './pdfRenderer';

const HTML = '<html><head></head><body>交渉記録</body></html>';
const MARGINS = { top: 60, right: 40, bottom: 50, left: 30 };

function renderPdf() {
  return pdfRenderer.renderPdf({ html: HTML, margins: MARGINS });
}

async function getNativeOptions() {
  await renderPdf();
  return fakeHtmlToPdf.convert.mock.lastCall[0];
}

it('returns the document in base64', async () => {
  expect(await renderPdf()).toBe(RENDERED_BASE64);
});

it('renders A4 pages', async () => {
  expect(await getNativeOptions()).toMatchObject({ width: 595, height: 842 });
});

it("deletes the library's intermediate file", async () => {
  await renderPdf();

  expect(readdirSync(fakeDevice.temporaryDirectory)).toEqual([]);
});

it('rejects a document without pages', async () => {
  fakeHtmlToPdf.convert.mockResolvedValueOnce({
    numberOfPages: '0',
    base64: '',
  });

  await expect(renderPdf()).rejects.toThrow('0 pages');
});

describe('a render that never returns', () => {
  const getErrorCode = () => renderPdf().catch(error => error.code);

  beforeEach(() => {
    jest.useFakeTimers();
    fakeHtmlToPdf.convert.mockReturnValueOnce(new Promise(() => {}));
  });

  afterEach(() => jest.useRealTimers());

  it('rejects with pdfTimeout', async () => {
    const errorCode = getErrorCode();

    await jest.runAllTimersAsync();

    expect(await errorCode).toBe('pdfTimeout');
  });

  it('cancels the queued render before it reaches the native module', async () => {
    getErrorCode();
    const queuedErrorCode = getErrorCode();

    await jest.runAllTimersAsync();

    expect(await queuedErrorCode).toBe('pdfTimeout');
    expect(fakeHtmlToPdf.convert).toHaveBeenCalledTimes(1);
  });

  it('does not block a retry', async () => {
    getErrorCode();
    await jest.runAllTimersAsync();

    expect(await renderPdf()).toBe(RENDERED_BASE64);
  });
});

describeOnPlatform('ios', () => {
  it('sets the margins as paddings and leaves the HTML unchanged', async () => {
    expect(await getNativeOptions()).toMatchObject({
      html: HTML,
      paddingTop: 60,
      paddingRight: 40,
      paddingBottom: 50,
      paddingLeft: 30,
    });
  });

  it('prints CSS backgrounds on a white page', async () => {
    expect(await getNativeOptions()).toMatchObject({
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
  });
});

describeOnPlatform('android', () => {
  it('sets the margins in a page rule', async () => {
    const { html } = await getNativeOptions();

    expect(html).toContain(
      '<style>@page { margin: 60pt 40pt 50pt 30pt; }</style></head>',
    );
  });

  it("reports the library's own timeout as pdfTimeout", async () => {
    fakeHtmlToPdf.convert.mockRejectedValueOnce(
      createNativeError('PDF_CONVERSION_TIMEOUT', 'PDF conversion timed out'),
    );

    await expect(renderPdf()).rejects.toMatchObject({ code: 'pdfTimeout' });
  });
});
