import type { FastifyInstance } from 'fastify';
import { buildValidator } from '../plugins/validation.ts';
import { recordSchemas } from './record-schemas.ts';

type SchemaNode = { $ref?: string; anyOf?: SchemaNode[]; properties?: Record<string, unknown> };

const TAG_PROPERTIES = ['status', 'kind', 'type'];

const components: Record<string, object> = recordSchemas;

/**
 * Inlines the named components and gives each tagged union a discriminator, so that an error names
 * the field in the member that the tag selects. openapi.json keeps the plain `anyOf`, which every
 * JSON Schema validator accepts.
 */
function addDiscriminators(schema: unknown): object {
  return JSON.parse(JSON.stringify(schema), (_key, node: SchemaNode | null) => {
    if (node?.$ref) return addDiscriminators(components[node.$ref]);
    const members = node?.anyOf;
    const propertyName = TAG_PROPERTIES.find((tag) =>
      members?.every((member) => member.properties?.[tag]),
    );
    if (!propertyName) return node;
    return {
      type: 'object',
      required: [propertyName],
      oneOf: members,
      discriminator: { propertyName },
    };
  });
}

/**
 * Sets up `scope` for routes that carry records. Responses skip Fastify's schema serializer, which
 * coerces and reorders values, so a record comes back as it was sent.
 */
export function useVerbatimJson(scope: FastifyInstance): void {
  const compileValidator = buildValidator({});
  scope.setValidatorCompiler((route) =>
    compileValidator({ ...route, schema: addDiscriminators(route.schema) }),
  );
  scope.setSerializerCompiler(() => (body) => JSON.stringify(body));
}
