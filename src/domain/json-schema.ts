import { Validator, type Schema } from '@cfworker/json-schema';
import once from 'lodash/once';

/** Returns a function that describes the first violation of the schema, if there is one. */
export function createViolationFinder(getSchema: () => object) {
  const getValidator = once(() => new Validator(getSchema() as Schema, '2020-12'));
  return (value: unknown): string | undefined => {
    const error = getValidator().validate(value).errors.at(-1);
    return error && `${error.instanceLocation}: ${error.error}`;
  };
}

export function createTypeGuard<Value>(getSchema: () => object) {
  const findViolation = createViolationFinder(getSchema);
  return (value: unknown): value is Value => findViolation(value) === undefined;
}

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
