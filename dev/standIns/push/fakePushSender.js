export function createFakePushSender() {
  return {};
}
