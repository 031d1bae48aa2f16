/** Joins the facts of one caption, skipping those that are absent. */
export function joinDetails(texts) {
  return texts.filter(Boolean).join(' · ');
}

/** Joins the facts of a row into one sentence for a screen reader. */
export function joinSpokenText(t, texts) {
  return texts.filter(Boolean).join(t('common.spokenSeparator'));
}
