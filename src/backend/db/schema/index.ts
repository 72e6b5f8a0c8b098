export * from './accounts';
export * from './checks';
export * from './messages';
export * from './rules';
export * from './schools';
export * from './scores';
export * from './store';
