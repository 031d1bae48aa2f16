import { themeColors } from '../../theme/themeColors';

// The PDF ignores the `appearance` setting, because its pages are white.
const PRINT_COLORS = themeColors.light;

/** In points. The stamps are drawn inside the top and bottom margins. */
export const PAGE_MARGINS = { top: 56, right: 42, bottom: 52, left: 42 };

// Widths are relative, because WebKit and Chromium print at different scales.
// Nothing depends on a background, which iOS prints only from 16.4.
export const STYLESHEET = `
  * { margin: 0; }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  body {
    color: ${PRINT_COLORS.textPrimary};
    font: 9pt/1.45 'Helvetica Neue', Roboto, Arial, 'Hiragino Sans',
      'Noto Sans CJK JP', sans-serif;
    /* Japanese glyph forms for kanji, also in an English document. */
    -webkit-locale: 'ja';
    /* Unlike overflow-wrap: break-word, this also lets a table column shrink. */
    word-break: break-word;
  }

  .eyebrow {
    color: ${PRINT_COLORS.tones.orange.text};
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  .eyebrow:lang(ja) { font-size: 10.5pt; }
  h1 { margin-top: 3pt; font-size: 18pt; line-height: 1.3; }
  h2 {
    margin: 15pt 0 4pt;
    padding-bottom: 3pt;
    border-bottom: 0.75pt solid;
    font-size: 10.5pt;
  }
  h3 { margin: 11pt 0 4pt; font-size: 9pt; }
  h2, h3, .caption, thead { break-inside: avoid; break-after: avoid; }

  table {
    width: 100%;
    border-spacing: 0;
    border-bottom: 0.75pt solid ${PRINT_COLORS.border};
  }
  tr { break-inside: avoid; }
  tr.breakable { break-inside: auto; }
  th, td { padding: 4pt 6pt; text-align: left; vertical-align: top; }
  th {
    background: ${PRINT_COLORS.background};
    color: ${PRINT_COLORS.tones.slate.text};
    font-size: 8pt;
    line-height: 13pt;
  }
  td { white-space: pre-wrap; }
  tbody th, td { border-top: 0.75pt solid ${PRINT_COLORS.border}; }
  .chained td { border-top-style: dashed; }
  .continuation { break-before: avoid; }
  .continuation td { padding-top: 0; border-top: 0; }
  .properties { table-layout: fixed; }
  .properties tr:first-child > * { border-top: 0; }

  .label { width: 18%; }
  .compact { width: 14pt; white-space: nowrap; }
  .amount { text-align: right; font-variant-numeric: tabular-nums; }
  .spaced { padding-right: 22pt; }
  .time { width: 86pt; }
  .time:lang(ja) { width: 100pt; }
  .speaker { width: 86pt; }
  .speaker:lang(ja) { width: 56pt; }
  .company { width: 106pt; }
  .comparison { width: 29%; }

  s, .muted, .speaker-name, .note, .caption, .empty {
    color: ${PRINT_COLORS.textSecondary};
  }
  .speaker-name { font-size: 8pt; }
  .note, .caption { font-size: 7.5pt; }
  .caption { padding: 0 6pt 3pt; text-align: right; }
  .empty { padding: 4pt 6pt; }
  td p + p { margin-top: 1.5pt; }
  .correction { color: ${PRINT_COLORS.tones.amber.text}; }
  .badge {
    display: inline-block;
    padding: 0 3pt;
    border: 0.75pt solid;
    border-radius: 3pt;
    color: ${PRINT_COLORS.tones.slate.text};
    font-size: 7pt;
    line-height: 1.35;
    vertical-align: 0.75pt;
    white-space: nowrap;
  }
  .badge.effective { color: ${PRINT_COLORS.tones.green.text}; }
`;
