export { createMemoryScheduler as createFakeScheduler } from '../../dev/notifications/createMemoryScheduler';
