import type { TextColor } from './ThemedText';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'info';

/** Each tone's subtle fill, and the text colour that is readable on it. */
export const TONE_STYLES: Record<Tone, { fillClass: string; color: TextColor }> = {
  neutral: { fillClass: 'bg-surfaceMuted', color: 'textMuted' },
  primary: { fillClass: 'bg-primarySubtle', color: 'primary' },
  success: { fillClass: 'bg-successSubtle', color: 'success' },
  warning: { fillClass: 'bg-warningSubtle', color: 'warning' },
  danger: { fillClass: 'bg-dangerSubtle', color: 'danger' },
  info: { fillClass: 'bg-infoSubtle', color: 'info' },
};
