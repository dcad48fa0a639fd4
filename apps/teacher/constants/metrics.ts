export const SIDE = 20;
export const SECTION_GAP = 24;
export const TOUCH = 44;
export const COLUMN_WIDTH = 560;
export const WIDE_FROM = 900;
export const WIDE_COLUMN_WIDTH = 1120;
export const RADIUS = { control: 12, dialog: 16, card: 22, lead: 28, pill: 999 };
export const SHADOW = '0 4px 14px rgba(90, 66, 30, 0.06)';
export const SCRIM = 'rgba(0, 0, 0, 0.45)';

export const TYPE = {
  figure: { size: 34, bold: true },
  title: { size: 28, bold: true },
  lead: { size: 24, bold: true },
  section: { size: 18, bold: true },
  strong: { size: 16, bold: true },
  body: { size: 15, bold: false },
  control: { size: 14, bold: true },
  detail: { size: 13, bold: false },
  small: { size: 12, bold: true },
};
