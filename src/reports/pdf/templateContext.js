import { getTranslator } from '../../i18n';
import { createFormatter } from '../../i18n/formatter';
import { markup } from './markup';

/** The translator, the formatter and the wording that the sections share. */
export function createTemplateContext(report, { language, clock }) {
  const t = memoizeLabels(getTranslator(language));
  const formatter = createFormatter(language, clock);
  const labelSeparator = t('report.labelSeparator');

  /** `record.<key>`, unless the audience has its own word for it. */
  function translateTerm(key) {
    return t([`report.${report.audience}.${key}`, `record.${key}`]);
  }

  function getSpeakerName(speaker) {
    if (report.internal) {
      return t(`record.speaker.${speaker}`);
    }
    return speaker === 'us'
      ? report.companyName || report.personInCharge
      : report.partnerName;
  }

  function formatLabeledText(label, text) {
    return `${label}${labelSeparator}${text}`;
  }

  function renderAmount(amountYen) {
    const text = formatter.formatYen(amountYen);
    return amountYen === null
      ? markup`<span class="muted">${text}</span>`
      : text;
  }

  function renderPriceBasis() {
    const label = t('record.field.priceBasis');
    return (
      report.priceBasis &&
      markup`<p class="caption">${formatLabeledText(label, report.priceBasis)}</p>`
    );
  }

  return {
    t,
    formatter,
    translateTerm,
    getSpeakerName,
    formatLabeledText,
    renderAmount,
    renderPriceBasis,
  };
}

// Every row repeats the same labels, and i18next resolves a key at each call.
function memoizeLabels(translate) {
  const labelByKey = {};
  return (key, options) =>
    options ? translate(key, options) : (labelByKey[key] ??= translate(key));
}
