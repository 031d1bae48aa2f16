import { useState } from 'react';
import { useController } from 'react-hook-form';
import { groupDigits } from '../../domain/numberText';
import { countCodePoints } from '../../domain/text';
import { spacingScale, textStyles } from '../../theme';
import { useFieldVisibility } from './fieldScroller';
import { InputBox } from './InputBox';
import { InputFrame } from './InputFrame';
import { ThemedTextInput } from './ThemedTextInput';

const COUNTER_THRESHOLD = 0.8;

/**
 * A text field of a form. `lengthLimit` only drives the counter: a native
 * `maxLength` would cut pasted text and Japanese that is still being converted.
 * `lineCount` makes the input multi-line with that initial height.
 * `onNext` runs from the return key.
 */
export function FormTextInput({
  control,
  name,
  label,
  isOptional,
  labelNote,
  hint,
  lengthLimit = Infinity,
  isCounterAlwaysVisible = false,
  lineCount,
  prefix,
  suffix,
  onNext,
  onBlur,
  style,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control, name });
  const { frameProps, setHasFocus } = useFieldVisibility();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    setHasFocus(true);
  }

  function handleBlur() {
    setIsFocused(false);
    setHasFocus(false);
    onBlur?.();
    field.onBlur();
  }

  const hasCounter =
    isCounterAlwaysVisible ||
    field.value.length >= lengthLimit * COUNTER_THRESHOLD;
  const lineProps = lineCount
    ? { multiline: true }
    : {
        returnKeyType: onNext ? 'next' : 'done',
        submitBehavior: onNext ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: onNext,
      };

  return (
    <InputFrame
      {...frameProps}
      label={label}
      isOptional={isOptional}
      labelNote={labelNote}
      hint={hint}
      errorCode={fieldState.error?.message}
      counterText={hasCounter && formatCounter(field.value, lengthLimit)}
    >
      <InputBox isFocused={isFocused} isInvalid={fieldState.invalid}>
        {prefix}
        <ThemedTextInput
          aria-label={label}
          {...lineProps}
          {...inputProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[lineCount && { minHeight: getMinHeight(lineCount) }, style]}
        />
        {suffix}
      </InputBox>
    </InputFrame>
  );
}

function formatCounter(text, lengthLimit) {
  return `${groupDigits(countCodePoints(text))} / ${groupDigits(lengthLimit)}`;
}

function getMinHeight(lineCount) {
  return lineCount * textStyles.body.lineHeight + 2 * spacingScale.md;
}
