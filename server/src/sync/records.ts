import { isDeepStrictEqual } from 'node:util';
import { HttpError } from '../errors.ts';

/** Compares two values as JSON: key order does not count, and -0 equals 0. */
export function isSameJson(first: unknown, second: unknown): boolean {
  const [firstJson, secondJson] = JSON.parse(JSON.stringify([first, second]));
  return isDeepStrictEqual(firstJson, secondJson);
}

/** Returns the refusal of a record that matches its schema and breaks a rule between fields. */
export function createInvariantError(field: string, requirement: string): HttpError {
  return new HttpError(422, 'invalid_record', `${field} ${requirement}`, { field });
}

export function assertIdMatchesPath(record: { id: string }, pathId: string): void {
  if (record.id !== pathId) throw createInvariantError('id', `must equal the path's id ${pathId}`);
}
