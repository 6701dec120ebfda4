import { useShowSnackbar } from '../../components/SnackbarHost';
import { useAppDispatch } from '../../hooks/useAppStore';
import { flushWrites } from '../../store/persistence/storageThunks';

/** Returns a function that shows `message` once every change is stored. A failed write has its own banner. */
export function useStoredMessage(): (message: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  return async (message) => {
    if (await dispatch(flushWrites())) showSnackbar({ message });
  };
}
