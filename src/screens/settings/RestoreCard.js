import { Fragment } from 'react';
import { Card, Rule, SectionTitle } from '../../components/Card';
import { useFeedback } from '../../components/feedback/FeedbackHost';
import { ListRow, WithOptions } from '../../components/ListRow';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { Sheet } from '../../components/overlays/Sheet';
import { useAsk } from '../../components/overlays/useAsk';
import { PagedList } from '../../components/PagedList';
import { useTask } from '../../components/useTask';
import { readStamp } from '../../rules/fileNames';
import { useServices } from '../../services';
import { common, dotted, fileSize } from '../../strings/common';
import { describeError } from '../../strings/problems';
import { backupText, restoreText } from '../../strings/settings';
import { useRestore } from './useRestore';
import { useSaveCopy } from './useSaveCopy';

const NEWEST_ON_SHOW = 4;
const nameOf = (file) => file.name;

function BackupRow({ file, onRestore, onOptions }) {
  const stamp = readStamp(file.name);
  return (
    <WithOptions name={file.name} onOptions={() => onOptions(file)}>
      <ListRow
        icon="restore"
        iconTone="primary"
        title={file.name}
        detail={dotted(stamp && restoreText.madeAt(stamp), fileSize(file.size))}
        onPress={() => onRestore(file)}
      />
    </WithOptions>
  );
}

function AllBackupsSheet({ backups, onRestore, onOptions, close }) {
  const closing = (next) => (file) => {
    close();
    next(file);
  };
  const drawFile = ({ item }) => (
    <BackupRow file={item} onRestore={closing(onRestore)} onOptions={closing(onOptions)} />
  );
  return (
    <Sheet title={restoreText.showAll(backups.length)} body="list" onDismiss={close}>
      <PagedList flush items={backups} keyExtractor={nameOf} renderItem={drawFile} firstRows={14} />
    </Sheet>
  );
}

/** The backups on this phone, and "Import file". See `useRestore` for the other props. */
export function RestoreCard({ folder, ...target }) {
  const { files } = useServices();
  const open = useOverlay();
  const { confirmDelete, waitFor } = useAsk();
  const { report } = useFeedback();
  const saveCopy = useSaveCopy();
  const restore = useRestore(target);
  const { backups, error, refresh } = folder;

  const onRestore = (file) => restore(file).then(refresh);

  const importing = useTask(async () => {
    const file = await files.pick().catch((cause) => report(restoreText.unreadable, cause));
    if (file) await onRestore(file);
  });

  async function remove({ name }) {
    if (!(await confirmDelete(backupText.deleteQuestion, backupText.deleteWarning(name)))) return;
    await files.delete(name).then(refresh, (cause) => report(backupText.notDeleted, cause));
  }

  async function onOptions(file) {
    const options = [
      { title: restoreText.restore, icon: 'restore', run: onRestore },
      {
        title: backupText.saveCopy,
        icon: 'export-variant',
        run: () => waitFor(backupText.copying, () => saveCopy(file)),
      },
      { title: common.delete, icon: 'delete-outline', tone: 'danger', run: remove },
    ];
    (await open(MenuSheet, { title: file.name, options }))?.run(file);
  }

  return (
    <>
      <SectionTitle>{restoreText.restore}</SectionTitle>
      <Card flush>
        {error && (
          <ListRow title={restoreText.notListed} detail={describeError(error)} onPress={refresh} />
        )}
        {backups?.length === 0 && <ListRow tone="muted" title={restoreText.none} />}
        {backups?.slice(0, NEWEST_ON_SHOW).map((file) => (
          <Fragment key={file.name}>
            <BackupRow file={file} onRestore={onRestore} onOptions={onOptions} />
            <Rule />
          </Fragment>
        ))}
        {backups?.length > NEWEST_ON_SHOW && (
          <ListRow
            icon="chevron-down"
            tone="primary"
            title={restoreText.showAll(backups.length)}
            onPress={() => open(AllBackupsSheet, { backups, onRestore, onOptions })}
          />
        )}
        <ListRow
          icon="file-import-outline"
          tone="primary"
          title={restoreText.importFile}
          onPress={importing.onPress}
        />
      </Card>
    </>
  );
}
