import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { CaptionText } from '../../components/AppText';
import { CenteredScreen } from '../../components/feedback/CenteredScreen';
import { MessageView } from '../../components/feedback/MessageView';

const EXPLAINED_CODES = ['newerDatabase', 'storageFull'];

/** Shown instead of the app when the database can't be opened. */
export function DatabaseErrorScreen({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExplained = EXPLAINED_CODES.includes(error.code);
  const textKey = `databaseError.${isExplained ? error.code : 'unreadable'}`;
  return (
    <CenteredScreen>
      <MessageView
        icon="database-alert-outline"
        tone={isExplained ? 'amber' : 'red'}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      >
        <AppButton
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={onRetry}
          style={styles.button}
        />
        <AppButton
          variant="outlined"
          icon="backup-restore"
          label={t('restore.title')}
          onPress={() => navigation.navigate('Restore')}
          style={styles.button}
        />
        {!isExplained && (
          <CaptionText isCentered selectable>
            {error.message}
          </CaptionText>
        )}
      </MessageView>
    </CenteredScreen>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch' },
});
