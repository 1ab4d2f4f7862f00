import { Type } from 'typebox';
import { ErrorBody, createFileContent } from '../schemas.ts';
import { IssuedShipment } from '../shipments/record-schemas.ts';

// Any string passes, so that a mistyped link gets the "not found" page and not a JSON error.
const TokenParams = Type.Object({ token: Type.String() });

const LanguageQuery = Type.Object({
  lang: Type.Optional(Type.String({ description: 'es or en. It overrides Accept-Language' })),
});

const htmlContent = { 'text/html': { schema: Type.String() } };

const FailedLookup = { content: { ...htmlContent, 'application/json': { schema: ErrorBody } } };

const Verification = Type.Object({
  number: Type.String(),
  status: IssuedShipment.properties.status,
  version: Type.Integer(),
});

export const getControlDocumentSchema = {
  summary: 'Download the newest control document',
  security: [],
  params: TokenParams,
  querystring: LanguageQuery,
  response: { 200: createFileContent('application/pdf'), default: FailedLookup },
};

export const getVerificationSchema = {
  summary: 'Show the verification page',
  security: [],
  params: TokenParams,
  querystring: LanguageQuery,
  response: {
    200: { content: { ...htmlContent, 'application/json': { schema: Verification } } },
    default: FailedLookup,
  },
};
