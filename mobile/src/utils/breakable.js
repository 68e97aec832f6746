/** Lets an amount in a narrow box wrap after its currency, and not among its digits. */
export const breakable = (amountText) => amountText.replaceAll('\u00a0', ' ');
