import type { TextStyle } from 'react-native';

/** One family per weight, named as both iOS and Android look them up. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  heavy: 'Inter-ExtraBold',
};

const face = (fontSize: number, lineHeight: number, fontFamily: string) => ({
  fontSize,
  lineHeight,
  fontFamily,
});

export const typeScale = {
  welcome: face(34, 40, fonts.heavy),
  code: { ...face(32, 40, fonts.heavy), fontVariant: ['tabular-nums'] },
  display: face(28, 34, fonts.heavy),
  title: face(24, 30, fonts.bold),
  total: face(22, 28, fonts.heavy),
  section: face(18, 24, fonts.bold),
  heading: face(16, 22, fonts.bold),
  field: face(16, 23, fonts.regular),
  row: face(14, 20, fonts.semibold),
  body: face(14, 20, fonts.regular),
  meta: face(12, 17, fonts.regular),
  metaStrong: face(12, 17, fonts.semibold),
  capital: {
    ...face(11, 16, fonts.bold),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const radius = {
  field: 12,
  card: 14,
  large: 16,
  chip: 20,
  sheet: 24,
  page: 28,
  round: 999,
};

export const sizes = { gutter: 20, control: 52, touch: 44, tabBar: 56 };

/** Only things that float have a shadow. */
export const floating = { boxShadow: '0 6px 20px rgba(0,0,0,0.16)' };
