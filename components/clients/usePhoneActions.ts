// TODO: implement.
export function usePhoneActions(): {
  callPhone: (phone: string) => void;
  messagePhone: (phone: string) => void;
} {
  return { callPhone: () => undefined, messagePhone: () => undefined };
}
