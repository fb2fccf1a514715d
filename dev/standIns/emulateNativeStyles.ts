/** As on a phone: multiline fields grow, scroll bars take no space, and a drag selects no text. */
const NATIVE_STYLES = `
  textarea { field-sizing: content; resize: none; }
  * { scrollbar-width: none; }
  body { user-select: none; }
`;

export function emulateNativeStyles(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = NATIVE_STYLES;
  document.head.append(styleElement);
}
