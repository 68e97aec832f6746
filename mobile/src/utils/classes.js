/** Joins class names, leaving out the ones that a condition switched off. */
export const classes = (...names) => names.filter(Boolean).join(' ');
