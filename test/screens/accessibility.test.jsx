import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import {
  addAgreement,
  addOffer,
  renderCaseDetail,
  renderCaseList,
} from '../app/scenarios';
import { findAncestor, getLabel } from '../app/screenContent';
import { getScrollView } from '../app/systemEvents';
import { getButton, openEvent, pressButton } from '../app/userActions';
import { addMixedHistory } from '../mixedHistory';

const getStyle = element => StyleSheet.flatten(element.props.style) ?? {};

async function openCorrectionForm() {
  await openEvent(1);
  await pressButton('Correct this event');
}

async function openSettings() {
  await pressButton('Back');
  await pressButton('Settings');
}

const SCREENS = [
  ['case list', () => pressButton('Back')],
  ['case detail and its menu', () => pressButton('More actions')],
  ['event detail', () => openEvent(1)],
  ['correction form', openCorrectionForm],
  ['agreement form', () => pressButton('Mark agreed')],
  ['settings', openSettings],
];

it.each(SCREENS)(
  'gives every touch target of the %s a role and a name',
  async (_, openScreen) => {
    await renderCaseDetail(addMixedHistory);
    await openScreen();

    const namedControls = screen.getAllByRole(/^(?!none$)/, {
      name: /[\p{L}\d]/u,
    });
    const targets = screen.UNSAFE_root.findAll(
      ({ type, props }) => type === 'View' && props.accessible && props.onClick,
    ).filter(target => !isHiddenFromAccessibility(target));
    const unnamedTargets = targets.filter(
      target => !namedControls.includes(target),
    );

    expect(targets.length).toBeGreaterThan(0);
    expect(unnamedTargets.map(getLabel)).toEqual([]);
  },
);

// A browser draws a string outside Text, and a phone reports it as an error.
describe('every string is inside a Text', () => {
  const listBareStrings = () =>
    screen
      .UNSAFE_getAllByType('View')
      .flatMap(view => view.children)
      .filter(child => typeof child === 'string');

  it.each(SCREENS)('in the %s', async (_, openScreen) => {
    await renderCaseDetail(addMixedHistory);
    await openScreen();

    expect(listBareStrings()).toEqual([]);
  });

  it('in the agreed terms', async () => {
    await renderCaseDetail(addAgreement);

    expect(listBareStrings()).toEqual([]);
  });
});

it('shows a pressed state', async () => {
  await renderCaseList();
  const button = getButton('New case');
  const restingStyle = getStyle(button);

  fireEvent(button, 'responderGrant', {
    currentTarget: { measure() {} },
    nativeEvent: {},
    persist() {},
  });

  expect(getStyle(button)).not.toEqual(restingStyle);
});

it("lets the list's last row scroll clear of the floating button", async () => {
  await renderCaseList();
  const button = getButton('New case');
  const floatingArea = findAncestor(button, view => getStyle(view).bottom > 0);

  const { contentContainerStyle } = getScrollView(getButton('#1')).props;

  expect(contentContainerStyle.paddingBottom).toBeGreaterThan(
    getStyle(floatingArea).bottom + getStyle(button).minHeight,
  );
});

it('accounts for every reason under Confirm at 200% text size', async () => {
  await renderCaseDetail(addOffer);
  const window = { ...Dimensions.get('window'), width: 320, fontScale: 2 };
  act(() => Dimensions.set({ window }));

  await pressButton('Mark agreed');

  expect(
    screen.getByText('Enter at least one term (and 2 more)'),
  ).toBeOnTheScreen();
});
