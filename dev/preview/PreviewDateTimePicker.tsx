// SCAFFOLD
export function PreviewDateTimePicker(): null {
  return null;
}
