// The preset's Modal never calls onDismiss. iOS calls it after the render in
// which `visible` turns false, and Android never does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { Platform } = require('react-native');
  const PresetModal = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/Modal',
  ).default;

  class Modal extends PresetModal {
    componentDidUpdate(previousProps) {
      const hasClosed = previousProps.visible && !this.props.visible;
      if (hasClosed && Platform.OS === 'ios') {
        // A second commit lets the parents' effects run first, as on a device.
        this.forceUpdate(() => this.reportDismissal());
      }
    }

    reportDismissal() {
      this.props.onDismiss?.();
    }
  }

  return { __esModule: true, default: Modal };
});
