import { json } from 'node:stream/consumers';
import { printPdf } from './printPdf.mjs';

const MAX_BODY_BYTES = 32 * 1024 * 1024;
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

function sendError(response, statusCode, message) {
  response.writeHead(statusCode, { 'Content-Type': 'text/plain' }).end(message);
}

function isFromLocalPreview({ method, headers, socket }) {
  return (
    method === 'POST' &&
    headers.origin === `http://${headers.host}` &&
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress)
  );
}

async function handlePdfRequest(request, response) {
  if (!isFromLocalPreview(request)) {
    sendError(response, 403, 'Expected a same-origin POST over loopback');
    return;
  }
  const bodyBytes = Number(request.headers['content-length'] ?? Infinity);
  if (bodyBytes > MAX_BODY_BYTES) {
    sendError(
      response,
      413,
      `Content-Length must be at most ${MAX_BODY_BYTES}`,
    );
    return;
  }
  try {
    const pdf = await printPdf(await json(request));
    response
      .writeHead(200, { 'Content-Type': 'text/plain' })
      .end(pdf.toString('base64'));
  } catch (error) {
    console.error(error);
    sendError(response, 500, error.message);
  }
}

function addPdfRoute(server) {
  server.middlewares.use('/render-pdf', handlePdfRequest);
}

/** Serves `POST /render-pdf`: `{ html, margins }` in, a base64 PDF out. */
export function createPdfPlugin() {
  return {
    name: 'oriai-pdf',
    configureServer: addPdfRoute,
    configurePreviewServer: addPdfRoute,
  };
}
