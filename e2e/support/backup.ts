import { openMenuSection, tapButton } from './preview';

export async function openSettingsRow(page, name) {
  await openMenuSection(page, 'Settings');
  await tapButton(page, name);
}

export async function chooseBackupFile(page, content, buttonName = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

export async function confirmImport(page) {
  await tapButton(page, 'Import this backup');
  await tapButton(page, 'Replace my data');
}
