import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton';
import { FormPasswordInput } from '../../components/form/FormPasswordInput';
import { IconRow } from '../../components/IconRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';

export function PasswordStep({ control, fileName, onSubmit }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      footer={<AppButton label={t('restore.open')} onPress={onSubmit} />}
    >
      <RowGroup>
        <IconRow
          icon="folder-zip-outline"
          tone="orange"
          title={fileName}
          subtitle={t('backup.encrypted')}
        />
      </RowGroup>
      <FormPasswordInput
        control={control}
        name="password"
        label={t('backup.password')}
        hint={t('restore.passwordHint')}
        autoFocus
      />
    </ScrollScreen>
  );
}
