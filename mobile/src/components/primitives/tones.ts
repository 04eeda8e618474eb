import type { ColorName } from '../../theme/theme';

export const TONE_COLORS = {
  neutral: { background: 'surfaceVariant', foreground: 'secondaryText' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accentContainer', foreground: 'accentText' },
  success: { background: 'successContainer', foreground: 'successText' },
  warning: { background: 'warningContainer', foreground: 'warningText' },
  error: { background: 'errorContainer', foreground: 'errorText' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
