export * from './templateResources';
