import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import Modal from 'react-native-modal';
import { useIsMotionReduced, useThemeColors } from '../../theme';
import { useDoubleTapBlock } from '../useDoubleTapBlock';
import { SheetContainer } from './SheetContainer';

const SLIDE_ANIMATION = {
  animationInTiming: 260,
  animationOutTiming: 200,
  backdropTransitionInTiming: 260,
  backdropTransitionOutTiming: 200,
};

// The library reads a duration of 0 as "use the default".
const NO_ANIMATION = {
  animationInTiming: 1,
  animationOutTiming: 1,
  backdropTransitionInTiming: 1,
  backdropTransitionOutTiming: 1,
};

const OpenSheetContext = createContext(null);

/**
 * Returns `openSheet(Component, props)`. The component also receives
 * `onClose(result)`, and the call resolves to that result, or to undefined if
 * the user dismisses the sheet.
 *
 * It resolves only after the native dismissal, because iOS refuses to present a
 * picker, a share sheet or another modal while one is closing.
 */
export function useOpenSheet() {
  return useContext(OpenSheetContext);
}

export function SheetHost({ children }) {
  const windowSize = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const [sheet, setSheet] = useState(null);
  const [isVisible, setIsVisible] = useState(false);
  const requestRef = useRef(null);
  const { isBlocked, startBlock } = useDoubleTapBlock();

  const openSheet = useCallback(
    async (Component, props) => {
      // Only a double tap can ask for a sheet while one covers the screen.
      if (requestRef.current) {
        return undefined;
      }
      Keyboard.dismiss();
      // A sheet's confirming button arrives under the button that opened it.
      startBlock();
      setSheet({ Component, props });
      setIsVisible(true);
      return new Promise(resolve => {
        requestRef.current = { resolve, isClosing: false, result: undefined };
      });
    },
    [startBlock],
  );

  function closeSheet(result) {
    const request = requestRef.current;
    if (request && !request.isClosing) {
      request.isClosing = true;
      request.result = result;
      setIsVisible(false);
    }
  }

  function handleDismissal() {
    const { resolve, result } = requestRef.current;
    requestRef.current = null;
    setSheet(null);
    resolve(result);
  }

  const dismissalProps =
    Platform.OS === 'ios'
      ? { onDismiss: handleDismissal }
      : { onModalHide: handleDismissal };

  return (
    <OpenSheetContext value={openSheet}>
      {children}
      <Modal
        {...(isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION)}
        {...dismissalProps}
        isVisible={isVisible}
        onBackButtonPress={() => closeSheet()}
        customBackdrop={<Backdrop onPress={() => !isBlocked && closeSheet()} />}
        backdropOpacity={0.55}
        deviceWidth={windowSize.width}
        deviceHeight={windowSize.height}
        useNativeDriver
        // With the native driver, the backdrop flashes as it starts to fade.
        useNativeDriverForBackdrop={false}
        statusBarTranslucent
        navigationBarTranslucent
        style={styles.modal}
      >
        {sheet && (
          <SheetContainer
            isInteractive={!isBlocked}
            onDismiss={() => closeSheet()}
          >
            <sheet.Component {...sheet.props} onClose={closeSheet} />
          </SheetContainer>
        )}
      </Modal>
    </OpenSheetContext>
  );
}

/** Screen readers skip it, and close a sheet with its handle instead. */
function Backdrop({ onPress }) {
  const theme = useThemeColors();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[styles.backdrop, { backgroundColor: theme.backdrop }]}
    />
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
});
