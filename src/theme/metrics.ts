export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {thumbnail: 14, notice: 18, card: 24, round: 999} as const;

export const sizes = {
  control: 52,
  touchTarget: 44,
  thumbnail: 48,
  smallThumbnail: 40,
  icon: 20,
  pageMargin: 14,
} as const;

export const shadows = {
  card: '0 2px 10px rgba(22, 25, 31, 0.05)',
  segment: '0 1px 4px rgba(22, 25, 31, 0.16)',
  bar: '0 -4px 18px rgba(22, 25, 31, 0.1)',
  raised: '0 8px 22px rgba(11, 60, 130, 0.25)',
} as const;
