export * as api from './client.generated';
