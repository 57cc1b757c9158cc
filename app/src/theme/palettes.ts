export type Tone = 'blue' | 'green' | 'amber' | 'violet' | 'red' | 'grey';

interface ToneColours {
  /** For icons and bars. */
  accent: string;
  tint: string;
  /** Reads on the tint and on cards. */
  text: string;
  /** Carries white text. */
  solid: string;
}

export interface Palette {
  dark: boolean;
  gradient: readonly [top: string, middle: string, bottom: string];
  page: string;
  card: string;
  input: string;
  border: string;
  inputBorder: string;
  text: string;
  secondary: string;
  /** Text and icons on the gradient and on solid tones. */
  onSolid: string;
  /** Panels and bubbles on the gradient. */
  glass: string;
  /** Buttons on the gradient. */
  smoke: string;
  scrim: string;
  shadow: string;
  raisedShadow: string;
  /** Codes are dark on light in both themes, or scanners can't read them. */
  paper: string;
  ink: string;
  tones: Record<Tone, ToneColours>;
}

export const forEachTone = <T>({ tones }: Palette, make: (colours: ToneColours) => T): Record<Tone, T> =>
  Object.fromEntries(Object.entries(tones).map(([tone, colours]) => [tone, make(colours)])) as Record<Tone, T>;

export const light: Palette = {
  dark: false,
  gradient: ['#00B4D8', '#0077B6', '#023E8A'],
  page: '#F8FAFC',
  card: '#FFFFFF',
  input: '#F9FAFB',
  border: '#E5E7EB',
  inputBorder: '#CBD2DC',
  text: '#1F2937',
  secondary: '#5F6775',
  onSolid: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.12)',
  smoke: 'rgba(2, 40, 92, 0.45)',
  scrim: 'rgba(15, 23, 42, 0.55)',
  shadow: '0 2px 8px rgba(15, 23, 42, 0.05)',
  raisedShadow: '0 4px 8px rgba(15, 23, 42, 0.15)',
  paper: '#FFFFFF',
  ink: '#000000',
  tones: {
    blue: { accent: '#3B82F6', tint: '#EFF6FF', text: '#005BBF', solid: '#0077B6' },
    green: { accent: '#10B981', tint: '#ECFDF5', text: '#166534', solid: '#047857' },
    amber: { accent: '#F59E0B', tint: '#FFFBEB', text: '#9A4A00', solid: '#B45309' },
    violet: { accent: '#8B5CF6', tint: '#F5F3FF', text: '#5B21B6', solid: '#6D28D9' },
    red: { accent: '#EF4444', tint: '#FEF2F2', text: '#B91C1C', solid: '#B91C1C' },
    grey: { accent: '#64748B', tint: '#F1F5F9', text: '#475569', solid: '#334155' },
  },
};

const darkTone = (tone: Tone, tint: string, text: string): ToneColours => ({ ...light.tones[tone], tint, text });

export const dark: Palette = {
  ...light,
  dark: true,
  gradient: ['#0A5C7A', '#083A5E', '#07172E'],
  page: '#0B1220',
  card: '#162032',
  input: '#0F1827',
  border: '#273449',
  inputBorder: '#43536D',
  text: '#F1F5F9',
  secondary: '#A3AFC2',
  glass: 'rgba(255, 255, 255, 0.06)',
  smoke: 'rgba(0, 0, 0, 0.3)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  raisedShadow: '0 4px 8px rgba(0, 0, 0, 0.35)',
  tones: {
    blue: darkTone('blue', '#152B4D', '#93C5FD'),
    green: darkTone('green', '#10342E', '#6EE7B7'),
    amber: darkTone('amber', '#392C14', '#FCD34D'),
    violet: darkTone('violet', '#2A2350', '#C4B5FD'),
    red: darkTone('red', '#3E1D25', '#FCA5A5'),
    grey: darkTone('grey', '#243044', '#CBD5E1'),
  },
};
