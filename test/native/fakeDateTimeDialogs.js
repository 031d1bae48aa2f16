// Follows DatePickerModule.java and TimePickerModule.java in @react-native-community/datetimepicker.
import { registerNativeModule } from './nativeModules';

function registerDialog(name) {
  const dialog = registerNativeModule(name, {
    // `close(result)` stands for the user's answer.
    open: () =>
      new Promise(resolve => {
        dialog.close = resolve;
      }),
    dismiss: async () => dialog.close({ action: 'dismissedAction' }),
  });
  return dialog;
}

export const fakeDateDialog = registerDialog('RNCDatePicker');
export const fakeTimeDialog = registerDialog('RNCTimePicker');

// Unused, but the library requires them on import.
registerDialog('RNCMaterialDatePicker');
registerDialog('RNCMaterialTimePicker');
