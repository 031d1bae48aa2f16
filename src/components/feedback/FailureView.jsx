import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../i18n/describeError';
import { AppButton } from '../AppButton';
import { CenteredScreen } from './CenteredScreen';
import { MessageView } from './MessageView';

export function FailureView({ title, error, onRetry }) {
  const { t } = useTranslation();
  useAnnouncement(title);
  return (
    <CenteredScreen>
      <MessageView
        icon="alert-circle-outline"
        tone="red"
        title={title}
        message={`${t('common.recordsUnchanged')}\n${describeError(t, error)}`}
      >
        <AppButton
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={onRetry}
        />
      </MessageView>
    </CenteredScreen>
  );
}
