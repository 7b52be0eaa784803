import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'react-redux';
import { Button } from '../../components/Button';
import { Card, SectionTitle } from '../../components/Card';
import { useFeedback } from '../../components/feedback/FeedbackHost';
import { Text } from '../../components/Text';
import { useTask } from '../../components/useTask';
import { useServices } from '../../services';
import { createBackup } from '../../store/actions/settings';
import { dotted, fileSize } from '../../strings/common';
import { backupText } from '../../strings/settings';
import { layout, themedStyles } from '../../theme';
import { LastBackup } from './LastBackup';
import { useSaveCopy } from './useSaveCopy';

function FreshBackup({ file }) {
  const saveCopy = useSaveCopy();
  const copying = useTask(() => saveCopy(file));
  return (
    <View style={useStyles().fresh}>
      <Text variant="label">{dotted(file.name, fileSize(file.size))}</Text>
      <Text variant="caption">{backupText.onlyHere}</Text>
      <Button {...copying} kind="success" icon="export-variant" label={backupText.saveCopy} />
    </View>
  );
}

export function BackupCard({ folder }) {
  const services = useServices();
  const store = useStore();
  const { toast, report } = useFeedback();
  const [fresh, setFresh] = useState(null);

  const creating = useTask(async () => {
    // The file counts even if storage fails to note its time: that is when it matters most.
    const { file, error } = await store.commit(createBackup(services));
    await folder.refresh();
    setFresh(file);
    if (file) toast(backupText.created);
    else report(backupText.notCreated, error);
  });
  const isFreshGone = folder.backups?.every(({ name }) => name !== fresh?.name);

  return (
    <>
      <SectionTitle>{backupText.heading}</SectionTitle>
      <Card style={layout.stack}>
        <LastBackup backups={folder.backups} />
        <Button {...creating} icon="content-save-outline" label={backupText.create} />
        {fresh && !isFreshGone && <FreshBackup file={fresh} />}
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  fresh: { gap: 8, padding: 14, borderRadius: 12, backgroundColor: colors.successSoft },
}));
