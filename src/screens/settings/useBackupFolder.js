import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services';
import { listBackups } from '../../store/backupFolder';

/** The folder's `backups` once they are listed, or the `error`, and a way to `refresh` them. */
export function useBackupFolder() {
  const { files } = useServices();
  const [listing, setListing] = useState({});
  const refresh = useCallback(
    () =>
      listBackups(files).then(
        (backups) => setListing({ backups }),
        (error) => setListing({ error }),
      ),
    [files],
  );
  useEffect(() => {
    refresh();
  }, [refresh]);
  return { ...listing, refresh };
}
