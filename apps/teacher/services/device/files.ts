import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { MadeFile, PickedFile } from './FileTypes';

/** Null if the teacher chose none. Every type is offered, since phones label CSV files in many ways. */
export async function pickFile(): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  return { size: file.size, read: () => file.arrayBuffer() };
}

/** Opens the share sheet, from which the file can also be saved. */
export async function handOverFile({ name, type, bytes }: MadeFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
