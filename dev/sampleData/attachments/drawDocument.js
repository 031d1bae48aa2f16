// Lengths are points on an A4 page.
const PAGE_WIDTH = 595;
const PAGE_HEIGHT = 842;
const MARGIN = 60;
const TABLE_TOP = 250;
const ROW_HEIGHT = 36;
const PIXELS_PER_POINT = 2;

const X_BY_ALIGNMENT = {
  left: MARGIN,
  center: PAGE_WIDTH / 2,
  right: PAGE_WIDTH - MARGIN,
};

const DOCUMENT_LABELS = {
  en: { total: 'Total, before tax', formatRecipient: name => `To ${name}` },
  ja: { total: '合計（税抜）', formatRecipient: name => `${name} 御中` },
};

/** Draws a one-page business document with a table of amounts on a canvas. */
export function drawDocument({
  title,
  date,
  sender,
  recipient,
  rows,
  language,
}) {
  const labels = DOCUMENT_LABELS[language];
  const canvas = document.createElement('canvas');
  canvas.width = PAGE_WIDTH * PIXELS_PER_POINT;
  canvas.height = PAGE_HEIGHT * PIXELS_PER_POINT;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  context.fillStyle = '#ffffff';
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT);
  context.fillStyle = '#15171d';

  function drawText(text, alignment, y, font) {
    context.font = `${font} Inter`;
    context.textAlign = alignment;
    context.fillText(text, X_BY_ALIGNMENT[alignment], y);
  }

  function drawRow({ label, amountYen }, index, font) {
    const top = TABLE_TOP + index * ROW_HEIGHT;
    context.fillRect(MARGIN, top, PAGE_WIDTH - 2 * MARGIN, 0.5);
    drawText(label, 'left', top + 23, font);
    drawText(`¥${amountYen.toLocaleString(language)}`, 'right', top + 23, font);
  }

  drawText(date, 'right', 70, '11px');
  drawText(title, 'center', 125, 'bold 24px');
  drawText(labels.formatRecipient(recipient), 'left', 180, 'bold 14px');
  drawText(sender, 'right', 210, '12px');
  rows.forEach((row, index) => drawRow(row, index, '12px'));
  const totalYen = rows.reduce((sum, row) => sum + row.amountYen, 0);
  drawRow(
    { label: labels.total, amountYen: totalYen },
    rows.length,
    'bold 14px',
  );
  return canvas;
}
