import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';
import { useFieldVisibility } from './fieldScroller';

/**
 * `useController` for a field without a text input. The form focuses its first
 * invalid field, which for these means scrolling into view.
 */
export function useNonTextField({ control, name }) {
  const { field, fieldState } = useController({ control, name });
  const { frameProps, scrollIntoView } = useFieldVisibility();
  useImperativeHandle(field.ref, () => ({ focus: scrollIntoView }));
  return {
    value: field.value,
    setValue: field.onChange,
    errorCode: fieldState.error?.message ?? fieldState.error?.root?.message,
    frameProps,
  };
}
