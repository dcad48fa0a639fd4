import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printable } from './PrintTypes';

// In points. iOS takes its margins from here, and Android from the document's `@page`.
const A4 = { width: 595, height: 842, margins: { top: 28, right: 28, bottom: 28, left: 28 } };

export async function print({ html }: Printable): Promise<void> {
  await printAsync({ html, ...A4 }).catch((error: { code?: string }) => {
    // iOS reports a closed print sheet as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export const sharePdf: ((printable: Printable) => Promise<void>) | null = async ({ name, html }) => {
  const made = new File((await printToFileAsync({ html, ...A4 })).uri);
  const named = new File(Paths.cache, `${name.replace(/[\\/:*?"<>|%#]/g, ' ')}.pdf`);
  if (named.exists) named.delete();
  await made.move(named);
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
};
