// A phone enlarges text by itself.
export const browserTextScale = 1;
