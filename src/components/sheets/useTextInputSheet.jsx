import { FormTextInput } from '../form/FormTextInput';
import { useSchemaForm } from '../form/useSchemaForm';
import { useOpenSheet } from './SheetHost';
import { SheetLayout } from './SheetLayout';

/**
 * Returns a function that asks for one text in a sheet, and resolves to the
 * form's values once they pass `schema`. The form lives in the calling screen,
 * so the text outlives a dismissal or a failed save.
 */
export function useTextInputSheet(schema, defaultValues) {
  const openSheet = useOpenSheet();
  const form = useSchemaForm(schema, { defaultValues });
  return async function requestText(sheetProps) {
    const isConfirmed = await openSheet(TextInputSheet, {
      form,
      ...sheetProps,
    });
    return isConfirmed ? form.getValues() : null;
  };
}

function TextInputSheet({
  form,
  inputProps,
  confirmLabel,
  cancelLabel,
  onClose,
  ...layoutProps
}) {
  return (
    <SheetLayout
      {...layoutProps}
      secondary={{ label: cancelLabel, onPress: onClose }}
      primary={{
        label: confirmLabel,
        onPress: form.handleSubmit(() => onClose(true)),
      }}
    >
      <FormTextInput control={form.control} {...inputProps} />
    </SheetLayout>
  );
}
