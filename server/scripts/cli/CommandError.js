/** Something the person can put right. It has the shape of the API's refusals. */
export class CommandError extends Error {
  constructor(message, { code = 'invalid_input', ...more } = {}) {
    super(message);
    this.refusal = { code, message, ...more };
  }
}
