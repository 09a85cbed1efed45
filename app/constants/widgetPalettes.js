export const WIDGET_PALETTES = [
  { name: 'Forest', background: '#0B1F1A', accent: '#34D399' },
  { name: 'Paper', background: '#FFFFFF', accent: '#047857' },
  { name: 'Indigo', background: '#312E81', accent: '#C4B5FD' },
  { name: 'Ocean', background: '#0C2D48', accent: '#7DD3FC' },
  { name: 'Cream', background: '#FFF7ED', accent: '#C2410C' },
  { name: 'Rose', background: '#4C0519', accent: '#FDA4AF' },
  { name: 'Gold', background: '#111111', accent: '#FACC15' },
];

/** Candidates for a widget's text. Black is for mid-tone backgrounds, where neither other passes. */
export const WIDGET_TEXT_COLORS = ['#FFFFFF', '#111827', '#000000'];
