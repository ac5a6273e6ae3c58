export { LIST_LIMITS } from './api/lists';
export * from './rules/barcodes';
export * from './rules/calendar';
export * from './rules/decimals';
export * from './rules/progress';
export * from './rules/currencies';
export * from './rules/paymentCards';
