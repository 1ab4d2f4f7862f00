/** A refusal that the error handler sends as `{ code, message, ...details }`. `cause` is only logged. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly details: object;

  constructor(
    statusCode: number,
    code: string,
    message: string,
    details: object = {},
    cause?: unknown,
  ) {
    super(message, { cause });
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}
