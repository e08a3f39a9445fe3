export * from './changes';
export * from './deriveId';
export * from './fields';
export * from './merge';
export * from './resourceDefinition';
export * from './resources';
export * from './validation';
