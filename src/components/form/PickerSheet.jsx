import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetLayout } from '../sheets/SheetLayout';
import { SystemPicker } from './SystemPicker';

export function PickerSheet({ title, value, onClose, ...pickerProps }) {
  const { t } = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <SheetLayout
      title={title}
      secondary={{ label: t('common.cancel'), onPress: onClose }}
      primary={{
        label: t('common.done'),
        onPress: () => onClose(selectedValue),
      }}
    >
      <SystemPicker
        {...pickerProps}
        value={selectedValue}
        onChange={setSelectedValue}
      />
    </SheetLayout>
  );
}
