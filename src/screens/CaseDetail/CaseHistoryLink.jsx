import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../components/LinkButton';
import { LabeledValue } from '../../components/record/LabeledValue';
import { ValueChangeText } from '../../components/record/ValueChangeText';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { SheetPanel } from '../../components/sheets/SheetLayout';
import { useFormatter } from '../../hooks/useFormatter';
import { spacingScale } from '../../theme';

/** Opens the case's status changes and field edits. */
export function CaseHistoryLink({ changes }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  if (changes.length === 0) {
    return null;
  }
  return (
    <LinkButton
      icon="history"
      label={t('caseDetail.history')}
      onPress={() => openSheet(CaseHistorySheet, { changes })}
    />
  );
}

function CaseHistorySheet({ changes, onClose }) {
  const { t } = useTranslation();
  const { formatCaseField, formatDateTime } = useFormatter();
  return (
    <ConfirmSheet
      title={t('caseDetail.history')}
      cancelLabel={t('common.ok')}
      onClose={onClose}
    >
      <SheetPanel style={styles.panel}>
        {changes.map(change => (
          <LabeledValue
            key={change.id}
            label={formatDateTime(change.changedAt, change.utcOffsetMinutes)}
          >
            <ValueChangeText
              label={t(`record.field.${change.field}`)}
              oldText={formatCaseField(change.field, change.oldValue)}
              newText={formatCaseField(change.field, change.newValue)}
            />
          </LabeledValue>
        ))}
      </SheetPanel>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacingScale.md },
});
