/** Short facts on one line. Empty ones are left out. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
