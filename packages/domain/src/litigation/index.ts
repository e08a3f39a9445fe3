export * from './appeals';
export * from './conflicts';
export * from './jurisdiction';
export * from './litigationLabels';
export * from './litigationResources';
export * from './powers';
export * from './tasks';
