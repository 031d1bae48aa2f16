import { groupDigits } from '../../domain/numberText';

const COUNT_NAMES = ['caseCount', 'eventCount', 'attachmentCount'];

/** A `{ label, value }` for each count. Values are absent until `counts` loads. */
export function listRecordCounts(t, counts) {
  return COUNT_NAMES.map(name => ({
    label: t(`common.countLabel.${name}`),
    value: counts && groupDigits(counts[name]),
  }));
}
