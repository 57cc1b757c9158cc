export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;
export const radius = { dense: 8, control: 12, card: 16, tile: 20, sheet: 24, panel: 30, round: 999 } as const;
export const widths = {
  phone: 290,
  tablet: 700,
  desktop: 1024,
  rail: 232,
  form: 720,
  detail: 880,
  page: 1200,
} as const;
export const TARGET = 44;
