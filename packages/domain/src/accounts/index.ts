export * from './accountSchemas';
export * from './office';
