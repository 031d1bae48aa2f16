import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

/**
 * Holds a changed form on screen, against buttons and gestures alike, until
 * `confirmLeave` resolves to true. It is a component so that the first
 * keystroke re-renders nothing else.
 */
export function LeaveGuard({ control, confirmLeave }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmLeave()) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}
