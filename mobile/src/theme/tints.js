/** The fills for pills, notes and chips, each with the colour that reads on it. */
export const TINTS = {
  green: { box: 'border-green-line bg-green-tint', color: 'green' },
  amber: { box: 'border-amber-line bg-amber-tint', color: 'amber' },
  red: { box: 'border-red-line bg-red-tint', color: 'red' },
  violet: { box: 'border-violet-line bg-violet-tint', color: 'violet' },
  navy: { box: 'border-navy-line bg-navy-tint', color: 'navy-ink' },
  orange: { box: 'border-orange-tint bg-orange-tint', color: 'orange-ink' },
  solidOrange: { box: 'border-orange bg-orange', color: 'on-orange' },
  grey: { box: 'border-line bg-page', color: 'muted' },
};
