import type { ReactNode } from "react";

/** A picker that shows and reads the Europe/Tirane wall clock, whatever the phone's time zone. */
export interface DateTimePickerProps {
  isOpen: boolean;
  label: string;
  mode: "time" | "datetime";
  value: Date;
  minimumDate?: Date;
  language: "sq" | "en";
  scheme: "light" | "dark";
  /** Reports each change of an inline picker. */
  onChange: (value: Date) => void;
  /** Wraps an inline picker in the app's sheet, which confirms the value. */
  renderSheet: (inlinePicker: ReactNode) => ReactNode;
  /** A platform with its own dialogs calls `onConfirm` or `onCancel`, and renders no sheet. */
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
