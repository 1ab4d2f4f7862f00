export { formatNumber, formatWeight } from '../../server/src/shared-domain/number-format';
