export { DOTTED_LINE } from './builtIn/sharedParts';
export * from './builtInTemplates';
export * from './html';
export * from './markup';
export * from './placeholders';
export * from './templateResources';
