export * from './caseResources';
export * from './citation';
export * from './courts';
export * from './terms';
