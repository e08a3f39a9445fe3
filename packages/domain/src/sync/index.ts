export * from './protocol';
export * from './recordTable';
