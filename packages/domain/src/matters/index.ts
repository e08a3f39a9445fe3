export * from './matterResources';
export * from './stepLists';
export * from './steps';
