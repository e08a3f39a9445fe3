export * from './clientResources';
export * from './nationalId';
