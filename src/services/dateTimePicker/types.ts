// SCAFFOLD
export type DateTimePickerProps = object;
