import AjvCompiler, { type BuildCompilerFromPool } from '@fastify/ajv-compiler';

const buildCompiler = AjvCompiler();
const sharedOptions = { removeAdditional: false, discriminator: true };

/** Query strings and paths are text and need coercion. A JSON body must have the right types. */
export const buildValidator: BuildCompilerFromPool = (schemas) => {
  const compileCoercing = buildCompiler(schemas, { customOptions: sharedOptions });
  const compileStrict = buildCompiler(schemas, {
    customOptions: { ...sharedOptions, coerceTypes: false },
  });
  return (route) => (route.httpPart === 'body' ? compileStrict(route) : compileCoercing(route));
};
