/** Maps a tone to its foreground token and its background class. */
export const TONES = {
  accent: { color: 'accent', background: 'bg-tint' },
  paid: { color: 'paid', background: 'bg-paid-tint' },
  partial: { color: 'partial', background: 'bg-partial-tint' },
  late: { color: 'late', background: 'bg-late-tint' },
  due: { color: 'due', background: 'bg-due-tint' },
  neutral: { color: 'neutral', background: 'bg-neutral-tint' },
};
