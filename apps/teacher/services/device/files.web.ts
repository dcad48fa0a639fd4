import { getDocumentAsync } from 'expo-document-picker';
import type { MadeFile, PickedFile } from './FileTypes';

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { size: file.size, read: () => file.arrayBuffer() } : null;
}

export function handOverFile({ name, type, bytes }: MadeFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
}
