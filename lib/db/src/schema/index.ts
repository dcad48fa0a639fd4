export * from './accounts';
export * from './chat';
export * from './facility';
export * from './operation';
export * from './students';
