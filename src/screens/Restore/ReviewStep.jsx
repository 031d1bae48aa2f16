import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText, CaptionText } from '../../components/AppText';
import { ColumnPair } from '../../components/ColumnPair';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { IconRow } from '../../components/IconRow';
import { PropertyRow } from '../../components/PropertyRow';
import { listRecordCounts } from '../../components/record/listRecordCounts';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Surface } from '../../components/Surface';
import { useFormatter } from '../../hooks/useFormatter';
import { useBackupStatus } from '../../hooks/useSettings';
import { spacingScale } from '../../theme';

/** What the verified backup holds, beside what it would replace. */
export function ReviewStep({ restore: { backup, current }, onRestore }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { ageText } = useBackupStatus();
  return (
    <ScrollScreen
      footer={<AppButton label={t('restore.restore')} onPress={onRestore} />}
    >
      <RowGroup>
        <IconRow
          icon="shield-check-outline"
          tone="green"
          title={t('restore.verified')}
          subtitle={t('restore.createdAt', {
            dateTime: formatDateTime(backup.createdAt),
          })}
        />
      </RowGroup>
      <ColumnPair>
        <CountColumn
          title={t('restore.inBackup')}
          tone="orange"
          counts={backup}
        />
        <CountColumn
          title={t('restore.onDevice')}
          tone="slate"
          counts={current}
        />
      </ColumnPair>
      {backup.missingAttachmentCount > 0 && (
        <NoticeBanner
          icon="file-question-outline"
          tone="amber"
          message={t('restore.missingFiles', {
            count: backup.missingAttachmentCount,
          })}
        />
      )}
      {current?.caseCount > 0 && (
        <>
          <NoticeBanner
            icon="alert-circle-outline"
            tone="amber"
            message={t('restore.replaceWarning')}
          />
          <RowGroup>
            <IconRow
              icon="tray-arrow-up"
              tone="orange"
              title={t('restore.backUpFirst')}
              subtitle={ageText}
              onPress={() => navigation.navigate('Backup')}
            />
          </RowGroup>
        </>
      )}
    </ScrollScreen>
  );
}

function CountColumn({ title, tone, counts }) {
  const { t } = useTranslation();
  return (
    <Surface style={styles.column}>
      <AppText
        role="heading"
        variant="smallStrong"
        tone={tone}
        style={styles.title}
      >
        {title}
      </AppText>
      {counts ? (
        listRecordCounts(t, counts).map(item => (
          <PropertyRow key={item.label} {...item} />
        ))
      ) : (
        <CaptionText>{t('restore.unreadable')}</CaptionText>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  title: { marginBottom: spacingScale.xs },
});
