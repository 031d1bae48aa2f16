import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconRow } from '../../components/IconRow';
import { AmountText } from '../../components/record/AmountText';
import { ValueChangeText } from '../../components/record/ValueChangeText';
import { TonePill } from '../../components/TonePill';
import { findReplacedEvent, listChangedFields } from '../../domain/corrections';
import { useFormatter } from '../../hooks/useFormatter';
import { spacingScale } from '../../theme';
import { CORRECTION_ICON } from '../../theme/recordIcons';
import { TitledGroup } from './TitledGroup';

// Described in a sentence instead of as "old → new".
const SENTENCE_FIELDS = ['isVoid', 'supersededAttachmentIds'];

export function CorrectionHistory({ entry }) {
  const { t } = useTranslation();
  const { formatCreatedAt } = useFormatter();
  const { original, effective } = entry;
  return (
    <TitledGroup title={t('eventDetail.history')}>
      <IconRow
        icon="history"
        title={t('eventDetail.original', { seq: original.seq })}
        subtitle={formatCreatedAt(original)}
        aside={
          original.amountYen !== effective.amountYen && (
            <AmountText
              amountYen={original.amountYen}
              variant="small"
              color="textSecondary"
              isStruck
            />
          )
        }
      />
      {entry.corrections.map(correction => (
        <View key={correction.id}>
          <IconRow
            {...CORRECTION_ICON}
            title={t('eventDetail.correction', { seq: correction.seq })}
            subtitle={formatCreatedAt(correction)}
            aside={
              correction === effective && (
                <TonePill tone="green" label={t('record.effective')} />
              )
            }
            style={styles.correctionRow}
          />
          <CorrectionChanges entry={entry} correction={correction} />
        </View>
      ))}
    </TitledGroup>
  );
}

function CorrectionChanges({ entry, correction }) {
  const { t } = useTranslation();
  const { formatEventField } = useFormatter();
  const previous = findReplacedEvent(entry, correction);
  return (
    <View style={styles.changes}>
      {listChangedFields(previous, correction)
        .filter(field => !SENTENCE_FIELDS.includes(field))
        .map(field => (
          <ValueChangeText
            key={field}
            label={t(`record.field.${field}`)}
            oldText={formatEventField(previous, field)}
            newText={formatEventField(correction, field)}
          />
        ))}
      {listChangeSentences(t, { entry, previous, correction }).map(
        (sentence, index) => (
          <AppText key={index} variant="small" color="textBody">
            {sentence}
          </AppText>
        ),
      )}
    </View>
  );
}

function listChangeSentences(t, { entry, previous, correction }) {
  const sentences = [];
  if (correction.isVoid !== previous.isVoid) {
    sentences.push(
      t(correction.isVoid ? 'eventDetail.voided' : 'eventDetail.unvoided'),
    );
  }
  for (const { id, eventId, originalName: name } of entry.attachments) {
    const isSuperseded = correction.supersededAttachmentIds.includes(id);
    if (eventId === correction.id) {
      sentences.push(t('eventDetail.fileAdded', { name }));
    } else if (isSuperseded !== previous.supersededAttachmentIds.includes(id)) {
      sentences.push(
        t(
          isSuperseded
            ? 'eventDetail.fileSuperseded'
            : 'eventDetail.fileReinstated',
          { name },
        ),
      );
    }
  }
  sentences.push(t('timeline.reason', { reason: correction.correctionReason }));
  return sentences;
}

const styles = StyleSheet.create({
  correctionRow: { paddingBottom: 6 },
  // The left padding is the width of the row's icon and its gap.
  changes: { gap: 2, paddingBottom: spacingScale.md, paddingLeft: 48 },
});
