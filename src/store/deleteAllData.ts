import { allDataDeleted } from './dataEvents';
import type { AppThunk } from './storeTypes';

/**
 * Deletes the stored records, the cached images, the temporary export files and the notifications.
 * Every step is attempted; resolves to false when one of them failed.
 */
export function deleteAllData(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services, persistence, notificationSync }) => {
    dispatch(allDataDeleted());
    const results = await Promise.allSettled([
      persistence.flushWrites(),
      notificationSync.clearNotifications(),
      services.device.clearImageCache(),
      services.fileExchange.removeTemporaryFiles(),
    ]);
    return results.every((result) => result.status === 'fulfilled' && result.value !== false);
  };
}
