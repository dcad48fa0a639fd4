const light = {
  page: '#FDFBF7',
  card: '#FAF7F2',
  band: '#EDE8DE',
  lead: '#C8C0B0',
  border: '#DDD6C8',
  ink: '#1A1A1A',
  quiet: '#5A5248',
  /** Quiet text on the lead card, where `quiet` would be too pale. */
  leadQuiet: '#403A32',
  /** For marks, never for text. */
  gold: '#C9A02A',
  /** A wash that shows on any ground: the empty part of a rail, a chip on the lead card. */
  veil: 'rgba(26, 26, 26, 0.11)',
  good: '#25593B',
  goodWash: '#DFEBDD',
  warn: '#6B4A00',
  warnWash: '#F5E8C3',
  bad: '#9A2B22',
  badWash: '#F7E1DB',
  calm: '#34506B',
  calmWash: '#E0E7EC',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#17130F',
  card: '#211C17',
  band: '#2A241D',
  lead: '#3A3028',
  border: '#40372F',
  ink: '#F1E9DC',
  quiet: '#C2B9AC',
  leadQuiet: '#D3CABC',
  gold: '#C9A02A',
  veil: 'rgba(241, 233, 220, 0.13)',
  good: '#A5D4B0',
  goodWash: '#1F2E22',
  warn: '#E9C96F',
  warnWash: '#372C12',
  bad: '#F3A79C',
  badWash: '#3D201B',
  calm: '#ADC7DE',
  calmWash: '#1F2932',
};

export const PALETTES = { light, dark };

export type Tone = 'plain' | 'good' | 'warn' | 'bad' | 'calm';

export const toneColours = (palette: Palette, tone: Tone): { ink: string; wash: string } =>
  tone === 'plain' ? { ink: palette.ink, wash: palette.band } : { ink: palette[tone], wash: palette[`${tone}Wash`] };
