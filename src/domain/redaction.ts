export { createRedactor } from '../../server/src/shared-domain/redaction';
