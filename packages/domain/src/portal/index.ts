export * from './accessCode';
export * from './sharing';
export * from './snapshot';
export * from './upcomingHearings';
