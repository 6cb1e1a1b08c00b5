// SCAFFOLD
export function createFakePushService() {
  return {};
}
