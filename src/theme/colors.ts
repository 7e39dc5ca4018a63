export type ColorScheme = 'light' | 'dark';

export type Tone = 'success' | 'info' | 'warning' | 'danger' | 'neutral';

export interface Colors {
  header: string;
  onHeader: string;
  onHeaderMuted: string;
  headerControl: string;
  headerEdge: string;
  background: string;
  card: string;
  text: string;
  mutedText: string;
  border: string;
  /** The outline of an input. */
  controlBorder: string;
  selectedSegment: string;
  accent: string;
  onAccent: string;
  accentTint: string;
  gradientStart: string;
  gradientMiddle: string;
  scrim: string;
  tones: Record<Tone, {text: string; background: string}>;
  /** Saturated marks that carry no text: the ring dial, history dots and the scan frame. */
  marks: Record<Tone, string>;
}

const headerColors = {
  header: '#16191F',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C3C9D3',
  headerControl: 'rgba(255, 255, 255, 0.14)',
};

const light: Colors = {
  ...headerColors,
  headerEdge: '#6FA3E3',
  background: '#F3F5F8',
  card: '#FFFFFF',
  text: '#16191F',
  mutedText: '#5B6472',
  border: '#E6E9EE',
  controlBorder: '#D5DAE2',
  selectedSegment: '#FFFFFF',
  accent: '#0B63CE',
  onAccent: '#FFFFFF',
  accentTint: '#EAF1FB',
  gradientStart: '#1668CF',
  gradientMiddle: '#8DBDF0',
  scrim: 'rgba(14, 17, 22, 0.6)',
  tones: {
    success: {text: '#0B6B45', background: '#DDF5E9'},
    info: {text: '#1A4FB0', background: '#E1ECFF'},
    warning: {text: '#8A4B00', background: '#FFEFD2'},
    danger: {text: '#B3202A', background: '#FDE3E4'},
    neutral: {text: '#4A5361', background: '#E9ECF1'},
  },
  marks: {
    success: '#20B27A',
    info: '#0B63CE',
    warning: '#F0A32B',
    danger: '#E5484D',
    neutral: '#8B94A3',
  },
};

const dark: Colors = {
  ...headerColors,
  headerEdge: '#6585B0',
  background: '#0E1116',
  card: '#1A1F27',
  text: '#F2F4F7',
  mutedText: '#A0A9B6',
  border: '#2A313C',
  controlBorder: '#3A4350',
  selectedSegment: '#3A4350',
  accent: '#6DB1FF',
  onAccent: '#08213F',
  accentTint: '#222C3B',
  gradientStart: '#12407C',
  gradientMiddle: '#122440',
  scrim: 'rgba(0, 0, 0, 0.7)',
  tones: {
    success: {text: '#7BE0B0', background: '#12342A'},
    info: {text: '#9CC5FF', background: '#172C4D'},
    warning: {text: '#FFC777', background: '#3A2A10'},
    danger: {text: '#FF9DA3', background: '#431A1E'},
    neutral: {text: '#C3C9D3', background: '#2A313C'},
  },
  marks: {...light.marks, info: '#6DB1FF'},
};

export const COLORS: Record<ColorScheme, Colors> = {light, dark};
