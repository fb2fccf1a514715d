// TODO: implement.
export function createFileFakes() {
  return {};
}
