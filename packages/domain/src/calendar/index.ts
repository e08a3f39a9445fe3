export * from './appointmentResources';
export * from './calendarGrid';
export * from './courtConflicts';
export * from './responsibility';
