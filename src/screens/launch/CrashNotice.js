import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScrollBody } from '../../components/Screen';
import { common } from '../../strings/common';
import { crashText, recoveryText } from '../../strings/recovery';
import { BackupCard } from '../settings/BackupCard';
import { SupportRow } from '../settings/SupportRow';
import { useBackupFolder } from '../settings/useBackupFolder';

export function CrashNotice({ onRetry, ...screen }) {
  return (
    <Screen {...screen} title={recoveryText.title}>
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          title={crashText.heading}
          hint={crashText.hint}
          action={{ label: common.tryAgain, onPress: onRetry }}
        />
        <BackupCard folder={useBackupFolder()} />
        <Card flush>
          <SupportRow />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
