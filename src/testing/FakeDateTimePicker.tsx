// SCAFFOLD
export function FakeDateTimePicker() {
  return null;
}
