export * from './assistantSchemas';
export * from './masking';
export { buildNameKeys } from './nameMatching';
