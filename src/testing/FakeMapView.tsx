// SCAFFOLD
export function FakeMapView() {
  return null;
}
