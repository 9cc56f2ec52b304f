import type { Region } from '@/common/region';
import { useStores } from '@/context/AppContext';
import { useToast } from '@/hooks/app/useToast';

type DownloadActions = Record<'download' | 'cancel' | 'remove', (region: Region) => void>;

/** The downloads store's actions for buttons, with a toast where one fails. */
export function useDownloadActions(): DownloadActions {
  const { download, cancel, remove } = useStores().downloads.getState();
  const showToast = useToast();

  function attempt(action: Promise<void>, failureMessage: string): void {
    action.catch(() => showToast(failureMessage));
  }

  return {
    download: (region) => attempt(download(region), `Could not start downloading ${region.name}`),
    cancel: (region) => attempt(cancel(region.id), `Could not clear the files of ${region.name}`),
    remove: (region) => attempt(remove(region.id), `Could not delete all of ${region.name}`),
  };
}
