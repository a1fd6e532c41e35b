export const SPACE = { xs: 4, s: 8, m: 12, page: 16, l: 24, xl: 32 } as const;
export const RADIUS = { control: 12, card: 16, sheet: 24, round: 999 } as const;
export const TOUCH_TARGET = 44;
export const WIDE_FROM = 900;
export const FORM_WIDTH = 680;

export const TYPE = {
  title: { fontSize: 22, lineHeight: 30, fontWeight: '800' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  small: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
} as const;
