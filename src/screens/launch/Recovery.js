import { useState } from 'react';
import { Card, Rule } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useFeedback } from '../../components/feedback/FeedbackHost';
import { ListRow } from '../../components/ListRow';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { useAsk } from '../../components/overlays/useAsk';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import { useServices } from '../../services';
import { replaceUnreadableData } from '../../store/recovery';
import { common } from '../../strings/common';
import { describeError } from '../../strings/problems';
import { recoveryText } from '../../strings/recovery';
import { eraseText } from '../../strings/settings';
import { layout } from '../../theme';
import { EraseSheet } from '../settings/EraseSheet';
import { RestoreCard } from '../settings/RestoreCard';
import { SupportRow } from '../settings/SupportRow';
import { useBackupFolder } from '../settings/useBackupFolder';

/** Shown in place of the app when the stored data cannot be read. */
export function Recovery({ error, onRetry }) {
  const services = useServices();
  const open = useOverlay();
  const { waitFor } = useAsk();
  const { report } = useFeedback();
  const folder = useBackupFolder();
  const [isUntouched, setIsUntouched] = useState(true);
  // After one failed read, iOS reports that value as missing until the app restarts.
  const hints = [
    describeError(error),
    isUntouched && recoveryText.untouched,
    recoveryText.restartFirst,
  ];

  async function reopen() {
    const result = await onRetry();
    if (result.error) report(recoveryText.failed, result.error);
  }

  function replaceWith(data) {
    setIsUntouched(false);
    return replaceUnreadableData(services, data).then(reopen, (cause) =>
      report(recoveryText.failed, cause),
    );
  }

  async function erase() {
    if (await open(EraseSheet)) await waitFor(eraseText.working, () => replaceWith());
  }

  return (
    <Screen title={recoveryText.title}>
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          title={recoveryText.heading}
          hint={hints.filter(Boolean).join('\n')}
          action={{ label: common.tryAgain, ...useTask(reopen) }}
        />
        <RestoreCard folder={folder} onReplace={replaceWith} />
        <Card flush>
          <SupportRow />
          <Rule />
          <ListRow icon="delete-outline" tone="danger" title={recoveryText.erase} onPress={erase} />
        </Card>
        <Text variant="caption" tone="muted" style={layout.centeredText}>
          {recoveryText.rescueHint}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
