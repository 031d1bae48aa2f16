import * as v from 'valibot';
import { sanitizeLine } from './text';

// The zip library on iOS accepts no more, whichever phone made the archive.
const MAX_PASSWORD_BYTES = 128;

// What keyboards substitute for ASCII punctuation, and NFKC leaves alone.
const ASCII_BY_PUNCTUATION = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '\u2212': '-', // Minus sign
  '\u2014': '--', // Em dash
  '\u301C': '~', // Wave dash
};

/** Returns the same string for the same keystrokes, on any keyboard. */
export function normalizePassword(password) {
  return Array.from(
    sanitizeLine(password.normalize('NFKC')),
    character => ASCII_BY_PUNCTUATION[character] ?? character,
  ).join('');
}

export const backupPasswordSchema = v.pipe(
  v.string(),
  v.transform(normalizePassword),
  v.nonEmpty('passwordRequired'),
  v.maxBytes(MAX_PASSWORD_BYTES, 'tooLong'),
);
