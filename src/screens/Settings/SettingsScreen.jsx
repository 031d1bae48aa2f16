import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CaptionText } from '../../components/AppText';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { IconRow } from '../../components/IconRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { APPEARANCE_OPTIONS, LANGUAGE_OPTIONS } from '../../domain/settings';
import { useBackupStatus } from '../../hooks/useSettings';
import { spacingScale } from '../../theme';
import { ExportSpreadsheetRow } from './ExportSpreadsheetRow';
import { CompanyNameRow, OptionRow } from './PreferenceRows';
import { StorageSummary } from './StorageSummary';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { ageText, isCurrent } = useBackupStatus();
  return (
    <ScrollScreen>
      <StorageSummary />
      <RowGroup
        header={
          <NoticeBanner
            tone={isCurrent ? 'green' : 'amber'}
            title={ageText}
            message={t('settings.backupAdvice')}
            style={styles.backupNotice}
          />
        }
      >
        <IconRow
          icon="tray-arrow-up"
          tone="orange"
          title={t('backup.title')}
          onPress={() => navigation.navigate('Backup')}
        />
        <IconRow
          icon="backup-restore"
          title={t('restore.title')}
          onPress={() => navigation.navigate('Restore')}
        />
        <ExportSpreadsheetRow />
      </RowGroup>
      <RowGroup>
        <CompanyNameRow />
        <OptionRow
          icon="translate"
          name="language"
          options={LANGUAGE_OPTIONS}
        />
        <OptionRow
          icon="theme-light-dark"
          name="appearance"
          options={APPEARANCE_OPTIONS}
        />
      </RowGroup>
      <CaptionText style={styles.disclaimer}>
        {t('settings.disclaimer')}
      </CaptionText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  backupNotice: { marginTop: spacingScale.md },
  disclaimer: { paddingHorizontal: spacingScale.sm },
});
