export function createFakeScheduler() {
  return { isAvailable: false };
}
