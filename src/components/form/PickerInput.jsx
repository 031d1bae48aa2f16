import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { spacingScale } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressableView } from '../PressableView';
import { useOpenSheet } from '../sheets/SheetHost';
import { InputBox } from './InputBox';
import { PickerSheet } from './PickerSheet';
import { SystemPicker } from './SystemPicker';

const ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' };

/**
 * Shows `text` and opens the system's date or time picker: a dialog on Android,
 * and an inline picker in a sheet on iOS.
 */
export function PickerInput({
  label,
  text,
  isInvalid,
  onChange,
  ...pickerProps
}) {
  const openSheet = useOpenSheet();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function openPicker() {
    if (Platform.OS === 'android') {
      Keyboard.dismiss();
      setIsDialogOpen(true);
    } else {
      finishPicking(
        await openSheet(PickerSheet, { title: label, ...pickerProps }),
      );
    }
  }

  function finishPicking(value) {
    setIsDialogOpen(false);
    if (value) {
      onChange(value);
    }
  }

  return (
    <>
      <PressableView aria-label={`${label}, ${text}`} onPress={openPicker}>
        <InputBox isInvalid={isInvalid} style={styles.box}>
          <AppIcon name={ICONS[pickerProps.mode]} size={18} />
          <AppText>{text}</AppText>
        </InputBox>
      </PressableView>
      {isDialogOpen && (
        <SystemPicker
          {...pickerProps}
          onChange={finishPicking}
          onDismiss={() => finishPicking(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
  },
});
