export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 };

export const radius = { small: 8, control: 12, card: 16, hero: 24, round: 999 };

export const size = {
  line: 1,
  touch: 48,
  button: 52,
  chip: 40,
  key: 56,
  bar: 6,
  tabBar: 68,
  chart: 140,
  viewfinder: 200,
  keypad: 420,
  column: 720,
  icon: { small: 14, inline: 18, normal: 22, large: 28, huge: 44 },
  disc: { normal: 40, large: 56, huge: 88 },
};
