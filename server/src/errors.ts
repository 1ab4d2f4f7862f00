/** A refusal that the error handler sends as `{ code, message, ...details }`. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly details: object;

  constructor(statusCode: number, code: string, message: string, details: object = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}
