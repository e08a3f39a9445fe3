export * from './messageResources';
