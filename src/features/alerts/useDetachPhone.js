export function useDetachPhone() {
  return async () => {};
}
