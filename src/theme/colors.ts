// Colours, named by role. Every palette fills every role, so a component looks right wherever it is put.
const light = {
  page: '#FAF7F2',
  card: '#F5F0E6',
  raised: '#FFFFFF',
  inset: '#EDE6D9',
  divider: '#E5DED3',
  outline: '#A18760',
  backdrop: '#0F0D0B99',
  shadow: '#2C24161F',
  headerTop: '#1C3D29',
  headerBottom: '#2D5A3D',
  /** Shades the hours of darkness behind charts. */
  nightShade: '#33479B26',
  /** Decoration only: too pale for text. */
  glow: '#E07B4C',
  /** Text and icons on a fill of any tone. */
  onFill: '#FFFFFF',

  text: '#2C2416',
  secondary: '#6B5D4D',
  faint: '#6B6155',
  primary: '#2D5A3D',
  accent: '#775F3D',
  urgent: '#A2471C',
  success: '#3F6C4B',
  warning: '#974F21',
  error: '#A34535',
  info: '#41677A',
  van1: '#2B6088',
  van2: '#8E3B62',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#0F0D0B',
  card: '#1A1714',
  raised: '#1A1714',
  inset: '#252019',
  divider: '#3D352C',
  outline: '#706251',
  backdrop: '#000000B8',
  shadow: '#00000066',
  headerTop: '#12271A',
  headerBottom: '#22452E',
  nightShade: '#8C9BE62E',
  glow: '#FF9B6C',
  onFill: '#0F0D0B',

  text: '#F5F0E6',
  secondary: '#B8A99A',
  faint: '#968A7E',
  primary: '#539B67',
  accent: '#B8956A',
  urgent: '#FF9B6C',
  success: '#6BB87A',
  warning: '#E8924D',
  error: '#E07366',
  info: '#7BB5CC',
  van1: '#7DB8E8',
  van2: '#E892B8',
};

const paleTones = {
  text: '#FFFFFF',
  primary: '#C4EDCF',
  accent: '#F2E0C4',
  success: '#C4EDCF',
  warning: '#FFDFB0',
  error: '#FFDAD4',
  info: '#C9E8F5',
  van1: '#CCE6FB',
  van2: '#FCD9E9',
};

/** For whatever sits on the green header, in light and dark alike. */
const header: Colors = {
  ...dark,
  ...paleTones,
  card: '#FFFFFF1F',
  inset: '#00000033',
  divider: '#FFFFFF33',
  outline: '#FFFFFF80',
  secondary: '#DCE8DF',
  faint: '#DCE8DF',
  urgent: '#FFDCC8',
};

const recorder: Colors = {
  ...dark,
  ...paleTones,
  page: '#000000',
  onFill: '#000000',
  outline: '#968A7E',
  secondary: '#D9CFC2',
  faint: '#C7BBAD',
  urgent: '#FFA06B',
};

export const palettes = { light, dark, header, recorder };

/** The colours that text and icons may take. */
export type Tone = keyof typeof paleTones | 'secondary' | 'faint' | 'urgent' | 'onFill';

export const getVanTone = (van: 1 | 2): Tone => `van${van}`;

/** A tone's colour at 12%, to sit behind text or an icon of that colour. */
export const tint = (color: string): string => `${color}1F`;
