import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Share } from 'react-native';
import { TYPE } from '@/constants/metrics';
import { lineHeightOf, typeface } from './fonts';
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
