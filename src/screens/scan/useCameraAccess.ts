import { useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';

interface CameraAccess {
  status: 'checking' | 'granted' | 'undetermined' | 'denied' | 'failed';
  /** False when only the system settings can grant the permission. */
  canRequest: boolean;
  /** Shows the permission prompt if necessary, and clears a failure. */
  requestAccess: () => void;
  reportFailure: () => void;
}

/** Reads the permission again, and retries a failed camera, whenever `isVisible` becomes true. */
export function useCameraAccess(isVisible: boolean): CameraAccess {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = useCallback(() => setHasFailed(true), []);

  useEffect(() => {
    if (isVisible) getPermission().then(() => setHasFailed(false), reportFailure);
  }, [isVisible, getPermission, reportFailure]);

  const permissionStatus = permission?.status ?? 'checking';
  return {
    status: hasFailed && permissionStatus !== 'denied' ? 'failed' : permissionStatus,
    canRequest: permission?.canAskAgain ?? true,
    requestAccess: () => void requestPermission().then(() => setHasFailed(false), reportFailure),
    reportFailure,
  };
}
