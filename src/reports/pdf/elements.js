import { markup } from './markup';

// A row is kept on one page up to this length of HTML. Moving a longer one to
// the next page would leave much of the current page blank.
const MAX_UNBROKEN_ROW_LENGTH = 900;

export function renderRow(cells, className) {
  const isBreakable = cells.html.length > MAX_UNBROKEN_ROW_LENGTH;
  return markup`<tr class="${className}${isBreakable && ' breakable'}">${cells}</tr>`;
}

/**
 * A table with one row for each of `items`. A column is
 * `{ heading, className, renderCell(item) }`. `renderExtraRow(item)` can add a
 * row below an item's own.
 */
export function renderTable(
  columns,
  items,
  { getRowClass, renderExtraRow } = {},
) {
  const headings = columns.map(
    ({ className, heading }) =>
      markup`<th class="${className}">${heading}</th>`,
  );
  const rows = items.map(item => {
    const cells = columns.map(
      ({ className, renderCell }) =>
        markup`<td class="${className}">${renderCell(item)}</td>`,
    );
    return [
      renderRow(markup`${cells}`, getRowClass?.(item)),
      renderExtraRow?.(item),
    ];
  });
  return markup`<table><thead><tr>${headings}</tr></thead><tbody>${rows}</tbody></table>`;
}

/**
 * A grid in which each of `rows` holds one or two `[label, value]` pairs. A
 * pair without a value is omitted.
 */
export function renderPropertyTable(rows) {
  const renderedRows = rows
    .map(pairs => pairs.filter(([, value]) => value))
    .filter(pairs => pairs.length > 0)
    .map(pairs => {
      const columnSpan = pairs.length === 1 ? 3 : 1;
      const cells = pairs.map(
        ([label, value]) =>
          markup`<th>${label}</th><td colspan="${columnSpan}">${value}</td>`,
      );
      return renderRow(markup`${cells}`);
    });
  return markup`<table class="properties">
    <colgroup><col class="label"><col><col class="label"><col></colgroup>
    <tbody>${renderedRows}</tbody>
  </table>`;
}

export function renderEmptyMessage(message) {
  return markup`<p class="empty">${message}</p>`;
}

export function renderBadge(label, className) {
  return markup`<span class="badge ${className}">${label}</span> `;
}
