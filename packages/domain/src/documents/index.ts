export * from './documentResources';
export * from './fileTypes';
