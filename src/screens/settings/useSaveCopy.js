import { useFeedback } from '../../components/feedback/FeedbackHost';
import { useServices } from '../../services';
import { backupText } from '../../strings/settings';

/** Gives `saveCopy(file)`, which lets the user put a backup somewhere outside the app. */
export function useSaveCopy() {
  const { files } = useServices();
  const { toast, report } = useFeedback();
  return ({ name }) =>
    files.saveCopy(name).then(
      (isSaved) => isSaved && toast(backupText.copied),
      (error) => report(backupText.notCopied, error),
    );
}
