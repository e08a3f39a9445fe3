export * from './profileSchemas';
