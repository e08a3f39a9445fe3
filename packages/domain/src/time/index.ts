export * from './cairoTime';
export * from './calendarDate';
export * from './clock';
