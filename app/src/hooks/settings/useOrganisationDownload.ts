import { t } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { downloadInBrowser } from '../../services/documents';
import { exportAddress } from '../../services/organisation';

export function useOrganisationDownload(): () => Promise<void> {
  const workspace = useWorkspace();
  const { toast } = useFeedback();
  return async () => {
    // This device's own changes may still be in the queue.
    await workspace.syncNow();
    await downloadInBrowser(await exportAddress());
    toast(t('Your browser is downloading it. You can go on working.'));
  };
}
