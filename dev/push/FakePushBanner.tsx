// SCAFFOLD
export function FakePushBanner(): null {
  return null;
}
