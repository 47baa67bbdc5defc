export function createFakeStores() {
  return {};
}
