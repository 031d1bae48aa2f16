import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CaptionText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { IconRow } from '../../components/IconRow';
import { InlineRow } from '../../components/InlineRow';
import { RowGroup } from '../../components/RowGroup';
import { groupDigits } from '../../domain/numberText';
import { useStatistics } from '../../hooks/useCases';
import { useFormatter } from '../../hooks/useFormatter';
import { spacingScale } from '../../theme';

const COUNT_NAMES = ['caseCount', 'eventCount', 'attachmentCount'];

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
          {COUNT_NAMES.map(name => (
            <Statistic
              key={name}
              label={t(`common.countLabel.${name}`)}
              text={statistics && groupDigits(statistics[name])}
            />
          ))}
          <Statistic
            label={t('settings.used')}
            text={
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

function Statistic({ label, text = '–' }) {
  return (
    <View accessible>
      <AppText variant="heading">{text}</AppText>
      <CaptionText>{label}</CaptionText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { paddingVertical: spacingScale.md, rowGap: spacingScale.sm },
});
