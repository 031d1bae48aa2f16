import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { InlineRow } from '../../components/InlineRow';
import { PropertyRow } from '../../components/PropertyRow';
import { AmountText } from '../../components/record/AmountText';
import { Separator } from '../../components/Separator';
import { Surface } from '../../components/Surface';
import { TonePill } from '../../components/TonePill';
import { useFormatter } from '../../hooks/useFormatter';
import { spacingScale } from '../../theme';
import {
  CORRECTION_ICON,
  getEventIcon,
  VOID_ICON,
} from '../../theme/recordIcons';

const PROPERTY_FIELDS = [
  'speaker',
  'occurredAt',
  'contactChannel',
  'attendees',
];

/** The effective values of an entry. */
export function EntryValues({ entry, priceBasis }) {
  const { t } = useTranslation();
  const { formatCreatedAt, formatEventField } = useFormatter();
  const { original, effective, isVoid } = entry;
  return (
    <Surface style={styles.surface}>
      <InlineRow style={styles.pills}>
        <TonePill
          {...getEventIcon(entry.type, effective.speaker)}
          label={t(`record.type.${entry.type}`)}
        />
        {isVoid && <TonePill {...VOID_ICON} label={t('record.void')} />}
        {!isVoid && effective !== original && (
          <TonePill {...CORRECTION_ICON} label={t('record.corrected')} />
        )}
      </InlineRow>
      {effective.amountYen !== null && (
        <InlineRow style={styles.amounts}>
          <AmountText
            amountYen={effective.amountYen}
            variant="display"
            color={isVoid ? 'textSecondary' : 'textPrimary'}
            isStruck={isVoid}
          />
          {effective.amountYen !== original.amountYen && (
            <AmountText
              amountYen={original.amountYen}
              aria-label={t('timeline.originalValue', {
                value: formatEventField(original, 'amountYen'),
              })}
              variant="small"
              color="textSecondary"
              isStruck
            />
          )}
        </InlineRow>
      )}
      {effective.body !== '' && (
        <AppText color="textBody" isStruck={isVoid} selectable>
          {effective.body}
        </AppText>
      )}
      <Separator style={styles.separator} />
      <View>
        {effective.amountYen === null ? (
          <PropertyRow
            label={t('record.field.amountYen')}
            value={t('record.noRecord')}
          />
        ) : (
          <PropertyRow
            label={t('record.field.priceBasis')}
            value={priceBasis}
          />
        )}
        {PROPERTY_FIELDS.map(field => (
          <PropertyRow
            key={field}
            label={t(`record.field.${field}`)}
            value={
              effective[field] !== null && formatEventField(effective, field)
            }
          />
        ))}
        <PropertyRow
          label={t('record.field.recordedAt')}
          value={formatCreatedAt(original)}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { gap: 6, paddingBottom: spacingScale.md },
  pills: { marginBottom: 2, rowGap: spacingScale.xs },
  amounts: { alignItems: 'baseline' },
  separator: { marginBottom: 2, marginTop: 6 },
});
