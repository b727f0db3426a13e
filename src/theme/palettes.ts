const shared = {
  brand: '#0A6A4B',
  brandDeep: '#064030',
  onBrand: '#FFFFFF',
  onBrandMuted: '#D1E9DF',
  /** Translucent fills and lines on green or on a photo. */
  glass: 'rgba(255,255,255,0.14)',
  glassLine: 'rgba(255,255,255,0.28)',
  shade: '#000000',
  scrim: 'rgba(0,0,0,0.55)',
  amber: '#F59E0B',
  count: '#DC2626',
};

const light = {
  ...shared,
  brandText: '#0A6A4B',
  brandTint: '#E7F5F0',
  page: '#FFFFFF',
  surface: '#FFFFFF',
  sunken: '#F3F4F6',
  text: '#0B1C2D',
  muted: '#5F6775',
  line: '#E5E7EB',
  fieldLine: '#C4C6C9',
  danger: '#DC2626',
  tones: {
    waiting: { fill: '#FEF3C7', ink: '#92400E' },
    good: { fill: '#DCFCE7', ink: '#0A6A4B' },
    underWay: { fill: '#DBEAFE', ink: '#1E40AF' },
    done: { fill: '#E5E7EB', ink: '#111111' },
    stopped: { fill: '#FEE2E2', ink: '#991B1B' },
    brand: { fill: '#E7F5F0', ink: '#0A6A4B' },
  },
};

export type Palette = typeof light;
export type Tone = keyof Palette['tones'];
export type Colour = Exclude<keyof Palette, 'tones'>;

const dark: Palette = {
  ...shared,
  brandText: '#34D399',
  brandTint: '#0F3027',
  page: '#0B1220',
  surface: '#111827',
  sunken: '#1A2333',
  text: '#F9FAFB',
  muted: '#9CA3AF',
  line: '#1F2937',
  fieldLine: '#4B5563',
  danger: '#F87171',
  tones: {
    waiting: { fill: '#3A2A08', ink: '#FCD34D' },
    good: { fill: '#0F3027', ink: '#6EE7B7' },
    underWay: { fill: '#14264A', ink: '#93C5FD' },
    done: { fill: '#273244', ink: '#E5E7EB' },
    stopped: { fill: '#3F1518', ink: '#FCA5A5' },
    brand: { fill: '#0F3027', ink: '#34D399' },
  },
};

export const palettes = { light, dark };

/** Fixed by Google's rules for its sign-in button. */
export const googleColours = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
  button: '#131314',
  outline: '#8E918F',
};
