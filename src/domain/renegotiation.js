import { MAX_CASE_NAME_LENGTH } from './limits';
import { countCodePoints } from './text';

/**
 * Appends `suffix` to `name`, shortening the name to fit. `knownSuffixes` holds
 * the suffix of every language, so that suffixes never stack.
 */
export function buildRenegotiationName(name, suffix, knownSuffixes) {
  const existingSuffix = knownSuffixes
    .map(knownSuffix => knownSuffix.trim())
    .find(knownSuffix => name.endsWith(knownSuffix));
  const baseName = existingSuffix
    ? name.slice(0, -existingSuffix.length)
    : name;
  const maxBaseLength = MAX_CASE_NAME_LENGTH - countCodePoints(suffix);
  const shortenedName = Array.from(baseName).slice(0, maxBaseLength).join('');
  return `${shortenedName.trimEnd()}${suffix}`.trim();
}
