import app from '../../../app.json';
import { useFeedback } from '../../components/feedback/FeedbackHost';
import { ListRow } from '../../components/ListRow';
import { useTask } from '../../components/useTask';
import { useServices } from '../../services';
import { settingsText } from '../../strings/settings';

const { version, extra } = app.expo;

export function SupportRow() {
  const { mail, clipboard, describeDevice } = useServices();
  const { toast } = useFeedback();
  const address = extra.supportEmail;

  async function openDraft() {
    if (!(await mail.isAvailable())) return false;
    const body = settingsText.supportBody({ version, ...describeDevice() });
    await mail.compose({ to: address, subject: settingsText.supportSubject, body });
    return true;
  }

  // One at a time: iOS rejects a second draft, which would read as having no mail app.
  const { onPress } = useTask(async () => {
    if (await openDraft().catch(() => false)) return;
    const isCopied = await clipboard.copy(address).catch(() => false);
    const detail = isCopied ? settingsText.addressCopied(address) : settingsText.writeTo(address);
    toast(settingsText.noMailApp, { icon: 'email-outline', detail });
  });

  return (
    <ListRow
      icon="email-outline"
      iconTone="primary"
      title={settingsText.contactSupport}
      onPress={onPress}
    />
  );
}
