import { Asset } from 'expo-asset';
import { Unreachable } from '../failures';

async function download(module: number): Promise<Response> {
  const response = await fetch(Asset.fromModule(module).uri).catch(() => null);
  if (!response?.ok) throw new Unreachable();
  return response;
}

/** Not through expo-font, which counts a font that failed to arrive as loaded, and so would not try again. */
export async function loadQuranFont(family: string): Promise<void> {
  const file = await download(require('@/assets/quran/AmiriQuran-Regular.ttf'));
  document.fonts.add(await new FontFace(family, await file.arrayBuffer()).load());
  // A browser unpacks the font's tables when it first sets text, which would slow the first page.
  Object.assign(document.createElement('canvas').getContext('2d')!, { font: `20px ${family}` }).measureText('بِسْمِ');
}

export const readQuranAsset = async (): Promise<string> => (await download(require('@/assets/quran/pages.txt'))).text();
