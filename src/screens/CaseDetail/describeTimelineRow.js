import { listChangedFields } from '../../domain/corrections';
import { joinDetails } from '../../i18n/joinText';
import {
  CORRECTION_ICON,
  getEventIcon,
  VOID_ICON,
} from '../../theme/recordIcons';

// The replaced values that a row has room for. Event detail shows them all.
const STRUCK_FIELDS = ['type', 'speaker', 'occurredAt', 'amountYen', 'body'];

/** The texts, icon and link of a timeline row, apart from its layout. */
export function describeTimelineRow(t, formatter, { event, entry }) {
  return event === entry.original
    ? describeEntry(t, formatter, entry)
    : describeCorrection(t, formatter, { event, entry });
}

/** An original's row shows the effective values, and those they replaced. */
function describeEntry(t, formatter, entry) {
  const { original, effective, isVoid } = entry;
  return {
    ...getEventIcon(entry.type, effective.speaker),
    title: t(`record.type.${entry.type}`),
    amountYen: effective.amountYen,
    isStruck: isVoid,
    caption: joinDetails([
      t('record.eventNumber', { seq: original.seq }),
      t(`record.speaker.${effective.speaker}`),
      formatter.formatOccurredAt(effective),
    ]),
    replacedValues: listChangedFields(original, effective)
      .filter(field => STRUCK_FIELDS.includes(field))
      .map(field => formatter.formatEventField(original, field)),
    text: effective.body,
    isTextStruck: isVoid,
    contactChannel: effective.contactChannel,
    attachmentCount: entry.attachments.length,
    link:
      effective === original
        ? null
        : {
            ...(isVoid ? VOID_ICON : CORRECTION_ICON),
            label: t(isVoid ? 'timeline.voidLink' : 'timeline.correctedLink', {
              seq: effective.seq,
            }),
            eventId: effective.id,
          },
  };
}

function describeCorrection(t, formatter, { event, entry }) {
  const isReplaced = event !== entry.effective;
  return {
    ...CORRECTION_ICON,
    title: t('record.type.correction'),
    // A voiding correction only repeats the amount that it takes out.
    amountYen: event.isVoid ? undefined : event.amountYen,
    isStruck: isReplaced,
    caption: joinDetails([
      t('record.eventNumber', { seq: event.seq }),
      t('timeline.recordedAt', { dateTime: formatter.formatCreatedAt(event) }),
      isReplaced && t('timeline.replacedBy', { seq: entry.effective.seq }),
    ]),
    replacedValues: [],
    text: t('timeline.reason', { reason: event.correctionReason }),
    isTextStruck: false,
    contactChannel: null,
    attachmentCount: entry.attachments.filter(
      ({ eventId }) => eventId === event.id,
    ).length,
    link: {
      icon: 'arrow-up',
      tone: 'amber',
      label: t(event.isVoid ? 'timeline.voidsLink' : 'timeline.correctsLink', {
        seq: entry.original.seq,
      }),
      eventId: entry.original.id,
    },
  };
}
