export * from '../../server/src/shared-domain/limits';
