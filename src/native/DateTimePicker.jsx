import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

const PATTERN_BY_MODE = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' };

// The pickers edit a Date in the device's zone. The half that they don't show is
// fixed at a value that no daylight saving change affects.
function parseWallClock(mode, value) {
  const text = mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`;
  return moment(text).toDate();
}

function getCommonOptions({ mode, value, maximumDate }) {
  return {
    mode,
    value: parseWallClock(mode, value),
    maximumDate: maximumDate
      ? moment(maximumDate).endOf('day').toDate()
      : undefined,
  };
}

function formatWallClock(mode, date) {
  return moment(date).format(PATTERN_BY_MODE[mode]);
}

// The library's own Android component reopens the dialog whenever a callback
// changes. The dialog takes its language and colours from the activity.
function AndroidDialog({ mode, value, maximumDate, onChange, onDismiss }) {
  const getOptions = useEffectEvent(() =>
    getCommonOptions({ mode, value, maximumDate }),
  );
  const reportResult = useEffectEvent(date =>
    date ? onChange(formatWallClock(mode, date)) : onDismiss(),
  );

  useEffect(() => {
    let isOpen = true;
    function handleClose(date) {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    }

    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      // The dialog can't open while the app has no activity.
      onError: () => handleClose(null),
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
}

function InlinePicker({
  mode,
  value,
  maximumDate,
  language,
  colorScheme,
  accentColor,
  onChange,
}) {
  return (
    <SystemDateTimePicker
      {...getCommonOptions({ mode, value, maximumDate })}
      display={IOS_DISPLAY_BY_MODE[mode]}
      locale={language}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(formatWallClock(mode, date))}
      style={styles.inlinePicker}
    />
  );
}

export const DateTimePicker =
  Platform.OS === 'android' ? AndroidDialog : InlinePicker;

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
