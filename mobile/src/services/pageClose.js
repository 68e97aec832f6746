/** A phone lets no app object to being closed. */
export const guardPageClose = () => () => {};
