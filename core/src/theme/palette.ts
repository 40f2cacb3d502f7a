export const LIGHT_PALETTE = {
  canvas: '#F6F3EC',
  surface: '#FFFDF9',
  selected: '#EBE6DA',
  ink: '#1B211E',
  muted: '#565E59',
  accent: '#1E4A3C',
  onAccent: '#FFFDF9',
  brass: '#785B22',
  positive: '#24633F',
  caution: '#80520A',
  danger: '#9E2F2A',
  controlBorder: '#787E78',
  hairline: '#DDD7C9',
  scrim: '#10141273',
  charts: ['#2A614F', '#9D742E', '#5489B9', '#6B1301', '#4A2855', '#8B8A86'],
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  canvas: '#101412',
  surface: '#191E1B',
  selected: '#252C28',
  ink: '#EEEAE0',
  muted: '#A7AEA7',
  accent: '#9CCBB4',
  onAccent: '#101412',
  brass: '#CFB075',
  positive: '#86CB9E',
  caution: '#E5B567',
  danger: '#F09A90',
  controlBorder: '#78827B',
  hairline: '#303833',
  scrim: '#000000B3',
  charts: ['#9FE9C9', '#90630D', '#3A77AE', '#F08B5E', '#E6BBF5', '#7B7975'],
};

/** For text on the deep green of a cover, in both themes. */
export const COVER_PALETTE: Palette = {
  ...DARK_PALETTE,
  canvas: LIGHT_PALETTE.accent,
  ink: LIGHT_PALETTE.onAccent,
  muted: '#DCC79B',
};
