export * from './api';
export * from './clock';
export * from './club';
export * from './database';
export * from './live';
export * from './server';
