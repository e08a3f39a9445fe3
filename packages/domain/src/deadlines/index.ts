export * from './deadlineCalculation';
export * from './deadlineResources';
export * from './deadlineRules';
