export * from './arrivals.js';
export * from './binarySearch.js';
export * from './campusTime.js';
export * from './diagnostics.js';
export * from './geometry.js';
export * from './serviceDates.js';
export * from './shuttles.js';
export * from './timetable.js';
