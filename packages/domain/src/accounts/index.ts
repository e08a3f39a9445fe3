export * from './accountSchemas';
export * from './memberSchemas';
export * from './office';
