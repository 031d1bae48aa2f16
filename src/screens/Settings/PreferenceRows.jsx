import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useUserAction } from '../../components/feedback/useUserAction';
import { IconRow } from '../../components/IconRow';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useTextInputSheet } from '../../components/sheets/useTextInputSheet';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { preferencesSchema } from '../../domain/settings';
import { useSettings, useUpdatePreferences } from '../../hooks/useSettings';

export function CompanyNameRow() {
  const { t } = useTranslation();
  const { companyName } = useSettings();
  const requestText = useTextInputSheet(preferencesSchema, { companyName });

  function requestCompanyName() {
    return requestText({
      title: t('record.field.companyName'),
      message: t('settings.companyNameHint'),
      inputProps: {
        name: 'companyName',
        label: t('settings.companyNameLabel'),
        lengthLimit: MAX_NAME_LENGTH,
        autoCapitalize: 'words',
      },
      cancelLabel: t('common.cancel'),
      confirmLabel: t('common.save'),
    });
  }

  return (
    <PreferenceRow
      icon="domain"
      title={t('record.field.companyName')}
      valueText={companyName || t('common.notSet')}
      requestValues={requestCompanyName}
    />
  );
}

export function OptionRow({ icon, name, options }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const currentOption = useSettings()[name];
  const title = t(`settings.${name}`);

  async function requestOption() {
    const option = await openSheet(MenuSheet, {
      title,
      items: options.map(value => {
        const isSelected = value === currentOption;
        return {
          value,
          title: t(`settings.option.${value}`),
          role: 'radio',
          'aria-checked': isSelected,
          trailingIcon: isSelected ? 'radiobox-marked' : 'radiobox-blank',
          trailingTone: isSelected ? 'orange' : undefined,
        };
      }),
    });
    return option && { [name]: option };
  }

  return (
    <PreferenceRow
      icon={icon}
      title={title}
      valueText={t(`settings.option.${currentOption}`)}
      requestValues={requestOption}
    />
  );
}

function PreferenceRow({ valueText, requestValues, ...rowProps }) {
  const { t } = useTranslation();
  const update = useUpdatePreferences();
  const editPreference = useUserAction(t('settings.saveFailed'), async () => {
    const values = await requestValues();
    if (values) {
      await update.mutateAsync(values);
    }
  });
  return (
    <IconRow
      {...rowProps}
      aside={
        <AppText variant="small" color="textSecondary" numberOfLines={1}>
          {valueText}
        </AppText>
      }
      onPress={editPreference}
    />
  );
}
