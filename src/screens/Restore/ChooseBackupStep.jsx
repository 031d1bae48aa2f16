import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { MessageView } from '../../components/feedback/MessageView';
import { IconRow } from '../../components/IconRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../i18n/describeError';

const STEP_ICONS = {
  choose: 'folder-zip-outline',
  check: 'shield-check-outline',
  replace: 'swap-horizontal',
};

/** The introduction, or why the chosen file was refused. */
export function ChooseBackupStep({ error, onChoose }) {
  const { t } = useTranslation();
  const errorText = error && describeError(t, error);
  useAnnouncement(errorText);
  return (
    <ScrollScreen
      footer={<AppButton label={t('restore.choose')} onPress={onChoose} />}
    >
      {error ? (
        <MessageView
          icon="alert-circle-outline"
          tone="red"
          title={t('restore.refused')}
          message={`${errorText}\n${t('common.recordsUnchanged')}`}
        />
      ) : (
        <MessageView
          icon="backup-restore"
          tone="orange"
          title={t('restore.introTitle')}
          message={t('restore.introMessage')}
        />
      )}
      <RowGroup>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <IconRow
            key={step}
            icon={icon}
            title={t(`restore.step.${step}.title`)}
            subtitle={t(`restore.step.${step}.hint`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
