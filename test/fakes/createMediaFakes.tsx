// TODO: implement.
export function createMediaFakes() {
  return {};
}
