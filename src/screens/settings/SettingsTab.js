import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import app from '../../../app.json';
import { Card, Rule, SectionTitle } from '../../components/Card';
import { useFeedback } from '../../components/feedback/FeedbackHost';
import { Choices } from '../../components/forms/Choices';
import { ListRow } from '../../components/ListRow';
import { useOverlay } from '../../components/overlays/OverlayHost';
import { useAsk } from '../../components/overlays/useAsk';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { WEEK_STARTS } from '../../rules/records';
import { useServices } from '../../services';
import { chooseWeekStart, eraseEverything, restoreBackup } from '../../store/actions/settings';
import { selectWeekStart } from '../../store/settings';
import { eraseText, restoreText, settingsText } from '../../strings/settings';
import { useCommit } from '../common/useCommit';
import { BackupCard } from './BackupCard';
import { EraseSheet } from './EraseSheet';
import { RestoreCard } from './RestoreCard';
import { SupportRow } from './SupportRow';
import { useBackupFolder } from './useBackupFolder';

const WEEK_OPTIONS = WEEK_STARTS.map((value) => ({ value, label: settingsText.weekStarts[value] }));

function WeekStartChoice() {
  const commit = useCommit();
  return (
    <Choices
      segmented
      label={settingsText.weekStart}
      options={WEEK_OPTIONS}
      value={useSelector(selectWeekStart)}
      onChange={(weekStart) => commit(chooseWeekStart(weekStart))}
    />
  );
}

function EraseRow({ onErased }) {
  const store = useStore();
  const commit = useCommit();
  const open = useOverlay();
  const { waitFor } = useAsk();
  const { toast } = useFeedback();

  async function erase() {
    if (!(await commit(eraseEverything())).saved) return;
    onErased();
    const sweepError = await store.tidy();
    if (sweepError)
      toast(eraseText.leftovers, { icon: 'alert-circle-outline', detail: eraseText.leftoversHint });
    else toast(eraseText.done);
  }

  const ask = async () => (await open(EraseSheet)) && waitFor(eraseText.working, erase);
  return <ListRow icon="delete-outline" tone="danger" title={eraseText.title} onPress={ask} />;
}

export function SettingsTab({ navigation, route }) {
  const services = useServices();
  const store = useStore();
  const commit = useCommit();
  const { toast } = useFeedback();
  const folder = useBackupFolder();
  useEffect(() => navigation.addListener('focus', folder.refresh), [navigation, folder.refresh]);

  // Their searches and filters were about data that is gone.
  const resetOtherTabs = () => navigation.reset({ routes: [route] });

  async function replaceWith(data) {
    const { saved, safetyCopy } = await commit(restoreBackup(services, data), restoreText.failed);
    if (!saved) return;
    resetOtherTabs();
    toast(restoreText.done, { detail: safetyCopy && restoreText.replacedDataIn(safetyCopy.name) });
  }

  return (
    <Screen inTab title={settingsText.title}>
      <ScrollBody>
        <BackupCard folder={folder} />
        <RestoreCard folder={folder} currentData={store.getState} onReplace={replaceWith} />
        <SectionTitle>{settingsText.weekStart}</SectionTitle>
        <Card>
          <WeekStartChoice />
        </Card>
        <SectionTitle>{settingsText.helpAndData}</SectionTitle>
        <Card flush>
          <SupportRow />
          <Rule />
          <EraseRow onErased={resetOtherTabs} />
        </Card>
        <Text variant="label" tone="muted" style={styles.about}>
          {settingsText.version(app.expo.version)}
        </Text>
        <Text variant="small" tone="muted" style={styles.about}>
          {settingsText.promise}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { marginTop: 4, textAlign: 'center' } });
