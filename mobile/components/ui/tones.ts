/** The tints that badges, panels and notices share. */
export const TONES = {
  neutral: { fill: 'bg-muted', text: 'text-muted-foreground', icon: 'muted-foreground' },
  primary: { fill: 'bg-primary-soft', text: 'text-primary', icon: 'primary-text' },
  accent: { fill: 'bg-accent-soft', text: 'text-accent', icon: 'accent-text' },
  destructive: { fill: 'bg-destructive-soft', text: 'text-destructive', icon: 'destructive-text' },
} as const;

export type Tone = keyof typeof TONES;
