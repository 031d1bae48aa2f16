import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { FormPasswordInput } from '../../components/form/FormPasswordInput';
import { IconRow } from '../../components/IconRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SwitchRow } from '../../components/SwitchRow';

export function BackupForm({ form, isBusy, onSubmit }) {
  const { t } = useTranslation();
  const { control } = form;
  const { field } = useController({ control, name: 'isEncrypted' });
  const isEncrypted = field.value;
  return (
    <ScrollScreen
      footer={
        <AppButton
          label={t('backup.title')}
          isBusy={isBusy}
          onPress={onSubmit}
        />
      }
    >
      <RowGroup>
        <IconRow
          icon="folder-zip-outline"
          tone="orange"
          title={t('backup.contentTitle')}
          subtitle={t('backup.contentHint')}
        />
        <SwitchRow
          icon="key-outline"
          title={t('backup.protect')}
          subtitle={t('backup.protectHint')}
          value={isEncrypted}
          onChange={field.onChange}
        />
      </RowGroup>
      {isEncrypted && (
        <>
          <FormPasswordInput
            control={control}
            name="password"
            label={t('backup.password')}
            hint={t('backup.passwordHint')}
            onNext={() => form.setFocus('passwordConfirmation')}
          />
          <FormPasswordInput
            control={control}
            name="passwordConfirmation"
            label={t('backup.passwordConfirmation')}
          />
        </>
      )}
      <NoticeBanner
        icon="alert-circle-outline"
        tone="amber"
        message={t(
          isEncrypted ? 'backup.passwordWarning' : 'backup.unprotectedWarning',
        )}
      />
    </ScrollScreen>
  );
}
