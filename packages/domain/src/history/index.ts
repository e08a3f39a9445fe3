export * from './historySchemas';
export * from './retention';
