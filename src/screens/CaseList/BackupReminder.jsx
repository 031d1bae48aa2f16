import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { useUserAction } from '../../components/feedback/useUserAction';
import { IconOnlyButton } from '../../components/IconOnlyButton';
import { PressableView } from '../../components/PressableView';
import {
  useBackupStatus,
  useDismissBackupReminder,
} from '../../hooks/useSettings';
import { cornerRadius, createThemedStyles, spacingScale } from '../../theme';

export function BackupReminder() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { ageText, isReminderDue } = useBackupStatus();
  const dismissal = useDismissBackupReminder();
  const dismissReminder = useUserAction(
    t('common.actionFailed'),
    dismissal.mutateAsync,
  );
  if (!isReminderDue) {
    return null;
  }
  return (
    <View style={styles.reminder}>
      <PressableView
        onPress={() => navigation.navigate('Backup')}
        style={styles.link}
      >
        <AppIcon name="tray-arrow-up" tone="amber" />
        <View style={styles.text}>
          <AppText variant="captionStrong" tone="amber">
            {ageText}
          </AppText>
          <AppText variant="caption" tone="amber">
            {t('backup.reminderAction')}
          </AppText>
        </View>
      </PressableView>
      <IconOnlyButton
        icon="close"
        isSubtle
        label={t('backup.dismissReminder')}
        onPress={dismissReminder}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  reminder: {
    alignItems: 'center',
    backgroundColor: theme.tones.amber.tint,
    borderRadius: cornerRadius.button,
    flexDirection: 'row',
    marginVertical: 6,
  },
  link: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    paddingLeft: 14,
    paddingVertical: spacingScale.sm,
  },
  text: { flex: 1 },
}));
