import { openMenuSection, tapButton } from './preview';

export async function openIcsImport(page) {
  await openMenuSection(page, 'Settings');
  await tapButton(page, /^Import calendar/);
}

/** `content` is a string or bytes. */
export async function chooseIcsFile(page, name, content) {
  await openIcsImport(page);
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/calendar', buffer: Buffer.from(content) });
}
