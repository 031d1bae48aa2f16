import { useTranslation } from 'react-i18next';
import { ColumnPair } from '../../components/ColumnPair';
import { InputFrame } from '../../components/form/InputFrame';
import { PickerInput } from '../../components/form/PickerInput';
import { useNonTextField } from '../../components/form/useNonTextField';
import {
  formatUtcOffset,
  getWallClock,
  isInDeviceZone,
  setWallClock,
} from '../../domain/time';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlatform } from '../../hooks/usePlatform';

export function OccurredAtField({ control }) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { formatCalendarDate } = useFormatter();
  const {
    value: instant,
    setValue,
    errorCode,
    frameProps,
  } = useNonTextField({ control, name: 'occurredAt' });
  const wallClock = getWallClock(instant);

  function renderPicker(mode, text) {
    const label = t(`eventForm.${mode}`);
    return (
      <InputFrame label={label}>
        <PickerInput
          mode={mode}
          label={label}
          text={text}
          value={wallClock[mode]}
          isInvalid={Boolean(errorCode)}
          onChange={value =>
            setValue(setWallClock(instant, { [mode]: value }, clock))
          }
        />
      </InputFrame>
    );
  }

  return (
    <InputFrame
      {...frameProps}
      errorCode={errorCode}
      hint={
        !isInDeviceZone(instant, clock) &&
        t('eventForm.otherZone', {
          offset: formatUtcOffset(instant.utcOffsetMinutes),
        })
      }
    >
      <ColumnPair firstWeight={1.6}>
        {renderPicker('date', formatCalendarDate(wallClock.date))}
        {renderPicker('time', wallClock.time)}
      </ColumnPair>
    </InputFrame>
  );
}
