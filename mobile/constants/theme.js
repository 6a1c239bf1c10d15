export const COLORS = {
  brand: '#4C3FBF',
  brandDark: '#31268F',
  brandSoft: '#CFCAF5',
  brandTint: '#EEEDFE',
  slash: '#C2410C',
  mark: '#FB923C',
  success: '#047857',
  waiting: '#92400E',
  transit: '#1D4ED8',
  danger: '#B91C1C',
  text: '#111827',
  secondary: '#5B6472',
  inverse: '#FFFFFF',
  page: '#F7F7FB',
  surface: '#FFFFFF',
  muted: '#F1F2F5',
  border: '#E5E7EB',
  fieldBorder: '#C9CDD6',
  heroOverlay: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  transparent: 'transparent',
};

// Each ink has a contrast ratio of at least 4.5:1 on its tint.
export const TONES = {
  brand: { ink: COLORS.brand, tint: COLORS.brandTint },
  slash: { ink: '#9A3412', tint: '#FFEDE3' },
  success: { ink: COLORS.success, tint: '#E1F5EE' },
  waiting: { ink: COLORS.waiting, tint: '#FDF1DC' },
  transit: { ink: COLORS.transit, tint: '#E6F1FB' },
  danger: { ink: COLORS.danger, tint: '#FCEBEB' },
  neutral: { ink: COLORS.secondary, tint: COLORS.muted },
};

export const PASTELS = {
  blue: '#E6F1FB',
  violet: '#EEEDFE',
  pink: '#FCE8EF',
  amber: '#FDF1DC',
  green: '#E1F5EE',
};

export const CATEGORY_PASTELS = {
  electronics: PASTELS.blue,
  fashion: PASTELS.violet,
  'health-beauty': PASTELS.pink,
  'kitchen-dining': PASTELS.amber,
  baby: PASTELS.green,
};

export const GRADIENTS = {
  brand: [COLORS.brandDark, '#5B4BD5'],
  slash: [TONES.slash.ink, '#CC440D'],
};

export const SPACE = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = {
  none: 0,
  badge: 8,
  field: 12,
  button: 14,
  card: 16,
  hero: 20,
  sheet: 24,
  round: 999,
};

export const TYPE = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  figure: { fontSize: 18, lineHeight: 24, fontWeight: '700', fontVariant: ['tabular-nums'] },
  code: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: 1.5 },
  large: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  largeStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
};

// Font scale limit for text inside a box of fixed size, such as a badge or a tab.
export const COMPACT_FONT_SCALE = 1.2;
// Android's largest setting. iOS goes beyond 3, where a fixed header and footer fill the screen.
export const MAX_FONT_SCALE = 2;

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.06)' },
  focus: { boxShadow: `0 0 0 2px ${COLORS.brandSoft}` },
  floating: { boxShadow: '0 4px 14px rgba(17, 24, 39, 0.14)' },
};

export const SIZES = { touch: 44, field: 48, button: 52, tabBar: 60 };

export const ICON_SIZES = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 };

export const MAX_WIDTHS = { dialog: 400, form: 560, content: 720, wide: 1200 };

export const OPACITY = { pressed: 0.65, disabled: 0.4 };

export const DURATIONS = { transition: 220, pulse: 700, toast: 4000 };
