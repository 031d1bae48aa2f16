import { AppError } from '../../src/domain/AppError';

const TIMEOUT_MS = 120_000;

async function requestPdf({ html, margins }) {
  const response = await fetch('/render-pdf', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ html, margins }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`POST /render-pdf returned ${response.status}: ${body}`);
  }
  return body;
}

export const pdfRenderer = {
  async renderPdf(options) {
    try {
      return await requestPdf(options);
    } catch (error) {
      if (error.name === 'TimeoutError') {
        throw new AppError('pdfTimeout', `No PDF after ${TIMEOUT_MS} ms`, {
          cause: error,
        });
      }
      throw error;
    }
  },
};
