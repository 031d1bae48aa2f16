import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

export function getLabel(element) {
  return element.props['aria-label'] ?? element.props.accessibilityLabel;
}

// FlashList recycles cells, so their order in the tree isn't the visible one.
function getRowIndex(row) {
  return findAncestor(row, ({ props }) => 'index' in props).props.index;
}

function listLabelNumbers(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .sort((left, right) => getRowIndex(left) - getRowIndex(right))
    .map(row => Number(pattern.exec(getLabel(row))[1]));
}

/** The numbers of the mounted rows of the case list. */
export function listCaseNumbers() {
  return listLabelNumbers(/^Case #(\d+),/);
}

/** The numbers of the mounted rows of the timeline. */
export function listEventNumbers() {
  return listLabelNumbers(/, No\. (\d+) ·/);
}

export function findAncestor(element, predicate) {
  let ancestor = element.parent;
  while (ancestor && !predicate(ancestor)) {
    ancestor = ancestor.parent;
  }
  return ancestor;
}

/** The group that a screen reader reads with the caption `label`. */
export function getLabeledValue(label) {
  return findAncestor(
    screen.getByText(label),
    ({ type, props }) => type === 'View' && props.accessible,
  );
}

export function queryChart() {
  return screen.queryByLabelText(/^Amount trend,/);
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

/** The HTML of the latest PDF export. */
export function getReportHtml(platform) {
  return platform.pdfRenderer.renderPdf.mock.lastCall[0].html;
}
