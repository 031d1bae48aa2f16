import { SheetLayout } from './SheetLayout';

/** Resolves to true if confirmed. Without `confirmLabel` it only informs. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
  ...layoutProps
}) {
  return (
    <SheetLayout
      {...layoutProps}
      secondary={{ label: cancelLabel, onPress: onClose }}
      primary={
        confirmLabel && {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          onPress: () => onClose(true),
        }
      }
    />
  );
}

export function ConfirmDeletionSheet(props) {
  return (
    <ConfirmSheet
      icon="trash-can-outline"
      tone="red"
      isDestructive
      {...props}
    />
  );
}
