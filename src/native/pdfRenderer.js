import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

import { AppError } from '../domain/AppError';
import { deleteRenderedPdfs, RENDERED_PDF_PREFIX } from './temporaryFiles';

const A4_SIZE_POINTS = { width: 595, height: 842 };

// The iOS module has no timeout and never reports a failed page load.
const RENDER_TIMEOUT_MS = 120_000;
const ANDROID_TIMEOUT_CODE = 'PDF_CONVERSION_TIMEOUT';

function createTimeoutError() {
  return new AppError('pdfTimeout', 'The PDF render timed out');
}

// The native module holds one promise, which a concurrent call would replace.
const renderMutex = new Mutex(createTimeoutError());

// Android ignores the padding options, and iOS could apply both kinds of margin.
function getPageOptions(html, { top, right, bottom, left }) {
  if (Platform.OS === 'android') {
    const pageRule = `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
    return {
      html: html.replace('</head>', `<style>${pageRule}</style></head>`),
    };
  }
  return {
    html,
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
    // The default page is beige.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  };
}

function rejectOnTimeout(pendingRender) {
  let timeoutId;
  const timeout = new Promise((_resolve, reject) => {
    timeoutId = setTimeout(() => {
      // A queued call could be resolved with this call's late document, which
      // may be for another audience.
      renderMutex.cancel();
      reject(createTimeoutError());
    }, RENDER_TIMEOUT_MS);
  });
  return Promise.race([pendingRender, timeout]).finally(() =>
    clearTimeout(timeoutId),
  );
}

async function convertHtml(html, margins) {
  const { generatePDF } = await import('react-native-html-to-pdf');
  try {
    const { base64, numberOfPages } = await rejectOnTimeout(
      generatePDF({
        ...A4_SIZE_POINTS,
        ...getPageOptions(html, margins),
        fileName: RENDERED_PDF_PREFIX,
        base64: true,
      }),
    );
    if (Number(numberOfPages) === 0) {
      throw new Error('The rendered PDF has 0 pages');
    }
    return base64;
  } catch (error) {
    throw error.code === ANDROID_TIMEOUT_CODE ? createTimeoutError() : error;
  } finally {
    await deleteRenderedPdfs();
  }
}

export const pdfRenderer = {
  renderPdf({ html, margins }) {
    return renderMutex.runExclusive(() => convertHtml(html, margins));
  },
};
