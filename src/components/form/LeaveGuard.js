import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useFormState } from 'react-hook-form';

/**
 * Holds a form on screen, against buttons and gestures alike: any form while a
 * write or a file copy is running, and a changed one until `confirmLeave`
 * resolves to true. It is a component so that the first keystroke doesn't
 * re-render the form.
 */
export function LeaveGuard({ control, confirmLeave }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isMutating = useIsMutating() > 0;
  const { isDirty } = useFormState({ control });

  usePreventRemove(isDirty || isMutating, async ({ data }) => {
    // A saved form navigates before the render that updates `isMutating`.
    if (queryClient.isMutating() === 0 && (await confirmLeave())) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}
