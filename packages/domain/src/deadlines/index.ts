export * from './deadlineCalculation';
export * from './deadlineLabels';
export * from './deadlineProposals';
export * from './deadlineResources';
export * from './deadlineRules';
export * from './deadlineSchedule';
export * from './holidays';
