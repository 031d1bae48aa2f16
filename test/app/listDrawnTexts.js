import { decodePDFRawStream } from 'pdf-lib';

/** pdf-lib draws text in a standard font as `<hexadecimal ASCII> Tj`. */
export function listDrawnTexts(page) {
  const operators = page.node
    .Contents()
    .asArray()
    .map(reference => page.doc.context.lookup(reference))
    .map(stream => Buffer.from(decodePDFRawStream(stream).decode()))
    .join('');
  return Array.from(operators.matchAll(/<(\w+)> Tj/g), ([, hex]) =>
    Buffer.from(hex, 'hex').toString(),
  );
}
