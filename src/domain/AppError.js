/**
 * A failure that the UI can explain. `code` selects the catalogue message
 * `errors.<code>` and `details` fills its placeholders. `message` is for
 * developers.
 */
export class AppError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
