import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';

interface Props {
  children: ReactNode;
}

/** Renders `children` once the settings are loaded. */
export function StorageGate({ children }: Props): ReactNode {
  const isStarting = useAppSelector((state) => state.storage.loadPhase === 'starting');
  useEffect(() => {
    if (!isStarting) hideSplashScreen();
  }, [isStarting]);
  return isStarting ? null : children;
}
