export * from './decisions';
export * from './hearingResources';
export * from './hearingResult';
