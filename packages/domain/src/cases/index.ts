export * from './caseResources';
export * from './citation';
export * from './courts';
export * from './termLabels';
export * from './terms';
