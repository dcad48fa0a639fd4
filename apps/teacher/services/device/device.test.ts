import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deleteItemAsync } from 'expo-secure-store';
import { Share } from 'react-native';
import { TYPE } from '@/constants/metrics';
import { lineHeightOf, typeface } from './fonts';
import { sealer } from './sealing';
import { shareText } from './share';

/** Ascent plus descent, for a size of 1. */
function heightOf(file) {
  const font = readFileSync(join(__dirname, '../../assets/fonts', file));
  const table = (tag) => font.readUInt32BE(font.indexOf(tag) + 8);
  return (
    (font.readInt16BE(table('hhea') + 4) - font.readInt16BE(table('hhea') + 6)) / font.readUInt16BE(table('head') + 18)
  );
}

test.each([
  ['arabic', 'NotoNaskhArabic-Regular.ttf'],
  ['latin', 'Inter-Regular.ttf'],
])('no line of %s text is shorter than its font', (script, file) => {
  for (const { size, bold } of Object.values(TYPE)) {
    expect(lineHeightOf(size, script)).toBeGreaterThanOrEqual(typeface(size, bold, script).fontSize * heightOf(file));
  }
});

test('a share sheet that is closed has shared nothing', async () => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.dismissedAction });
  expect(await shareText('Well done')).toBe('dismissed');
});

test('a sealed token opens on its own device only, and one from before sealing still opens', async () => {
  const sealed = await Promise.all(['access', 'refresh'].map(sealer.seal));
  expect(sealed.join()).not.toMatch(/access|refresh/);
  expect(await Promise.all([...sealed, 'plain'].map(sealer.unseal))).toEqual(['access', 'refresh', 'plain']);

  await deleteItemAsync('sealingKey');
  jest.resetModules();
  expect(await require('./sealing').sealer.unseal(sealed[0])).toBeNull();
});
