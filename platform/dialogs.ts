export interface DialogAction {
  label: string;
  role: 'default' | 'secondary' | 'destructive' | 'cancel';
  onPress: () => void;
}

export interface ConfirmationDialogProps {
  /** The component stays mounted, so that it can animate out. */
  isVisible: boolean;
  title: string;
  message?: string;
  actions: DialogAction[];
  /** Called on Android Back and on a backdrop press. */
  onDismiss: () => void;
}

/** Mounting the picker opens it. It calls exactly one callback, and the parent then unmounts it. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
