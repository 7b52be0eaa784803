import { useAsk } from '../../components/overlays/useAsk';
import { countRecords, hasRecords } from '../../rules/records';
import { useServices } from '../../services';
import { readBackup } from '../../store/backupFolder';
import { describeError } from '../../strings/problems';
import { restoreText } from '../../strings/settings';
import { CountsTable } from './CountsTable';

function refusal({ fault }) {
  if (fault === 'newerBackup') return restoreText.newer;
  return fault ? restoreText.invalid : restoreText.unreadable;
}

/**
 * Gives `restore(file)`: check the file, preview it, ask, then `onReplace(data)`. `currentData()`
 * gives what would be replaced, where that can be read.
 */
export function useRestore({ currentData, onReplace }) {
  const { clock } = useServices();
  const { confirm, tell, waitFor } = useAsk();

  function mayReplace({ exportedAt, data }) {
    const current = currentData?.();
    const madeOn = restoreText.madeOn(clock.dayOf(exportedAt));
    return confirm({
      title: restoreText.question,
      message: current && hasRecords(current) ? `${madeOn} ${restoreText.safetyCopy}` : madeOn,
      children: (
        <CountsTable inBackup={countRecords(data)} now={current && countRecords(current)} />
      ),
      yes: restoreText.replace,
      kind: 'danger',
    });
  }

  return async function restore(file) {
    let backup;
    try {
      backup = await waitFor(restoreText.reading, () => readBackup(file));
    } catch (error) {
      return tell(refusal(error), describeError(error));
    }
    if (backup && (await mayReplace(backup)))
      await waitFor(restoreText.working, () => onReplace(backup.data));
  };
}
