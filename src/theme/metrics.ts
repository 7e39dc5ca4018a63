export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {thumbnail: 14, notice: 18, card: 24, round: 999} as const;

export const sizes = {
  control: 52,
  touchTarget: 44,
  thumbnail: 48,
  icon: 20,
  pageMargin: 14,
} as const;
