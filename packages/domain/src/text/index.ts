export * from './digits';
export * from './mobile';
export * from './searchKey';
export * from './textMatcher';
