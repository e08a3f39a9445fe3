export * from './assistantSchemas';
