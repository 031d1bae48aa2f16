import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CaptionText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { IconRow } from '../../components/IconRow';
import { InlineRow } from '../../components/InlineRow';
import { listRecordCounts } from '../../components/record/listRecordCounts';
import { RowGroup } from '../../components/RowGroup';
import { useStatistics } from '../../hooks/useCases';
import { useFormatter } from '../../hooks/useFormatter';
import { spacingScale } from '../../theme';

export function StorageSummary() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const { data: statistics, isError } = useStatistics();
  return (
    <RowGroup>
      <IconRow
        icon="shield-check-outline"
        tone="green"
        title={t('settings.storageTitle')}
        subtitle={t('settings.storageHint')}
      />
      {isError ? (
        <IconLabel icon="alert-circle" tone="red" style={styles.figures}>
          {t('common.loadFailed')}
        </IconLabel>
      ) : (
        <InlineRow isSpread style={styles.figures}>
          {listRecordCounts(t, statistics).map(item => (
            <Statistic key={item.label} {...item} />
          ))}
          <Statistic
            label={t('settings.used')}
            value={
              statistics &&
              formatFileSize(
                statistics.databaseBytes + statistics.attachmentBytes,
              )
            }
          />
        </InlineRow>
      )}
    </RowGroup>
  );
}

function Statistic({ label, value = '–' }) {
  return (
    <View accessible>
      <AppText variant="heading">{value}</AppText>
      <CaptionText>{label}</CaptionText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { paddingVertical: spacingScale.md, rowGap: spacingScale.sm },
});
