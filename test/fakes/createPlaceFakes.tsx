// TODO: implement.
export function createPlaceFakes() {
  return {};
}
