import { launchAppAsOwner } from './app';
import { fillField, pressButton } from './interactions';

export async function chooseFile({ fileService }, content, name = 'menu.csv') {
  const bytes = new Uint8Array(Buffer.from(content));
  fileService.pickFile.mockResolvedValueOnce({
    name,
    size: bytes.length,
    arrayBuffer: async () => bytes.buffer,
  });
  await pressButton('Choose a file');
}

export async function previewFile(text, records) {
  const app = await launchAppAsOwner('/menu/import', records);
  await chooseFile(app, text);
  return app.account;
}

export async function pasteRows(text) {
  const { account } = await launchAppAsOwner('/menu/import');
  await fillField('Pasted rows', text);
  await pressButton('Preview pasted rows');
  return account;
}
