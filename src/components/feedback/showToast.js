import Toast from 'react-native-toast-message';
import { announceText } from '../../hooks/useAnnouncement';
import { describeError } from '../../i18n/describeError';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 8000;

export function showSuccessToast(title) {
  Toast.show({
    type: 'success',
    text1: title,
    visibilityTime: SUCCESS_DURATION_MS,
  });
  announceText(title);
}

/** `title` says what didn't happen, and `error` supplies the cause. */
export function showErrorToast(t, title, error) {
  const cause = describeError(t, error);
  Toast.show({
    type: 'error',
    text1: title,
    text2: cause,
    visibilityTime: ERROR_DURATION_MS,
  });
  announceText(`${title}\n${cause}`);
}
