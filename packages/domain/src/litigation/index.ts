export * from './litigationResources';
export * from './powers';
