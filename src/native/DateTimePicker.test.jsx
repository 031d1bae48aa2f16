import {
  act,
  fireEvent,
  render,
  renderAsync,
  screen,
} from '@testing-library/react-native';

import {
  fakeDateDialog,
  fakeTimeDialog,
} from '../../test/native/fakeDateTimeDialogs';
import {
  createNativeError,
  describeOnPlatform,
} from '../../test/native/nativeModules';
import { DateTimePicker } from './DateTimePicker';

const onChange = jest.fn();
const onDismiss = jest.fn();

// Without an offset, the text is parsed in the device's zone.
const getLocalTimestamp = text => new Date(text).getTime();

const PICKED_TIMESTAMP = getLocalTimestamp('2026-12-31T23:05');
const DATE_CASE = {
  mode: 'date',
  value: '2026-11-04',
  expectedValue: '2026-12-31',
};
const TIME_CASE = { mode: 'time', value: '10:30', expectedValue: '23:05' };

function buildPicker(props) {
  return (
    <DateTimePicker
      mode="date"
      value="2026-11-04"
      maximumDate="2027-01-08"
      language="ja"
      colorScheme="dark"
      accentColor="#FF8540"
      onChange={onChange}
      onDismiss={onDismiss}
      {...props}
    />
  );
}

beforeEach(() => {
  onChange.mockClear();
  onDismiss.mockClear();
});

describeOnPlatform('ios', () => {
  it('shows a calendar at the value', () => {
    render(buildPicker());

    expect(screen.root.props).toMatchObject({
      displayIOS: 'inline',
      date: getLocalTimestamp('2026-11-04T12:00'),
    });
  });

  it('shows time wheels at the value', () => {
    render(buildPicker({ mode: 'time', value: '02:30' }));

    expect(screen.root.props).toMatchObject({
      displayIOS: 'spinner',
      date: getLocalTimestamp('2001-01-15T02:30'),
    });
  });

  it('allows the whole of the maximum date', () => {
    render(buildPicker());

    expect(screen.root).toHaveProp(
      'maximumDate',
      getLocalTimestamp('2027-01-08T23:59:59.999'),
    );
  });

  it("follows the app's language and theme", () => {
    render(buildPicker());

    expect(screen.root.props).toMatchObject({
      locale: 'ja',
      themeVariant: 'dark',
      accentColor: '#FF8540',
    });
  });

  it.each([DATE_CASE, TIME_CASE])(
    'reports a changed $mode',
    ({ mode, value, expectedValue }) => {
      render(buildPicker({ mode, value }));

      fireEvent(screen.root, 'change', {
        nativeEvent: { timestamp: PICKED_TIMESTAMP },
      });

      expect(onChange.mock.calls).toEqual([[expectedValue]]);
    },
  );
});

describeOnPlatform('android', () => {
  function closeDialog(dialog, action) {
    return act(async () =>
      dialog.close({ action, timestamp: PICKED_TIMESTAMP }),
    );
  }

  it('opens the dialog at the value, up to the maximum date', () => {
    render(buildPicker());

    expect(fakeDateDialog.open.mock.lastCall[0]).toMatchObject({
      value: getLocalTimestamp('2026-11-04T12:00'),
      maximumDate: getLocalTimestamp('2027-01-08T23:59:59.999'),
    });
  });

  it('does not reopen the dialog when a callback changes', () => {
    render(buildPicker());

    screen.rerender(buildPicker({ onChange: jest.fn() }));

    expect(fakeDateDialog.open).toHaveBeenCalledTimes(1);
  });

  it.each([
    { ...DATE_CASE, dialog: fakeDateDialog },
    { ...TIME_CASE, dialog: fakeTimeDialog },
  ])(
    'reports the chosen $mode',
    async ({ mode, value, expectedValue, dialog }) => {
      render(buildPicker({ mode, value }));

      await closeDialog(dialog, `${mode}SetAction`);

      expect(onChange.mock.calls).toEqual([[expectedValue]]);
    },
  );

  it('reports to the latest onChange', async () => {
    render(buildPicker({ onChange: jest.fn() }));
    screen.rerender(buildPicker());

    await closeDialog(fakeDateDialog, 'dateSetAction');

    expect(onChange).toHaveBeenCalledTimes(1);
  });

  it('reports a cancelled dialog', async () => {
    render(buildPicker());

    await closeDialog(fakeDateDialog, 'dismissedAction');

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('reports a dialog that fails to open as dismissed', async () => {
    fakeDateDialog.open.mockRejectedValue(
      createNativeError('E_NO_ACTIVITY', 'No activity'),
    );

    await renderAsync(buildPicker());

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog without a callback on unmount', async () => {
    await renderAsync(buildPicker());

    await screen.unmountAsync();

    expect(fakeDateDialog.dismiss).toHaveBeenCalledTimes(1);
    expect(onDismiss).not.toHaveBeenCalled();
  });
});
