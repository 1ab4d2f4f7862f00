export { PACKAGING_TYPES } from '../../server/src/shared-domain/goods';
