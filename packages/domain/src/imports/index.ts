export * from './importFields';
export * from './importSchemas';
