/** Local notifications of the operating system. */
export interface NotificationScheduler {
  /** False where the platform cannot schedule notifications. */
  readonly isAvailable: boolean;
}
