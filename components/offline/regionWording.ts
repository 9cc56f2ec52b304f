import type { Region } from '@/common/region';
import type { DownloadFailure } from '@/data/downloads/downloadError';
import { KEPT_FREE_BYTES } from '@/data/downloads/requireSpace';
import type { DownloadsState } from '@/stores/downloadsStore';
import type { RegionStatus } from '@/stores/regionStatus';
import { findById } from '@/utils/byId';
import { formatDay } from '@/utils/format/dates';
import { formatBytes } from '@/utils/format/numbers';
import { joinFacts } from '@/utils/format/phrases';
import { downloadBytesOf } from '@/utils/regions/regionSizes';

type StatusWords = {
  /** Shown first, in the colour of caution. */
  warning?: string;
  detail: string;
};

const FAILURE_WORDS: Record<DownloadFailure, StatusWords> = {
  connection: { warning: 'Connection lost', detail: 'it will carry on from where it stopped' },
  refused: { warning: 'Download failed', detail: 'the server had a problem' },
  unreadable: { warning: 'Download failed', detail: 'this network may need you to sign in' },
  unavailable: { warning: 'Download failed', detail: 'this map is not available right now' },
  damaged: { warning: 'Download failed', detail: 'the map arrived damaged' },
  unsaved: { warning: 'Download failed', detail: 'it could not be saved on this phone' },
  storage: {
    warning: 'Not enough storage',
    detail: `${formatBytes(KEPT_FREE_BYTES)} must stay free`,
  },
};

/** What the button that starts a download says, in the states that have one. */
export const DOWNLOAD_LABELS: Partial<Record<RegionStatus, string>> = {
  notDownloaded: 'Download',
  outdated: 'Update',
  failed: 'Retry',
  incomplete: 'Retry',
};

export function statusWordsOf(
  region: Region,
  status: RegionStatus,
  downloads: DownloadsState,
  now: Date,
): StatusWords {
  const installed = findById(downloads.installed, region.id);
  const toFetch = formatBytes(downloadBytesOf(region, installed));
  switch (status) {
    case 'notDownloaded':
    case 'ready': {
      const size = formatBytes(downloadBytesOf(region));
      const day = installed && formatDay(new Date(installed.downloadedMs), now);
      return { detail: joinFacts([size, `version ${region.dataVersion}`, day]) };
    }
    case 'queued':
      return { detail: joinFacts(['Queued', toFetch]) };
    case 'waitingForNetwork':
      return { detail: joinFacts(['Waiting for a connection', toFetch]) };
    case 'downloading':
      return { detail: progressWords(downloads.active?.receivedBytes ?? 0, toFetch) };
    case 'failed':
      return FAILURE_WORDS[downloads.failures[region.id] ?? 'unsaved'];
    case 'incomplete':
      return { warning: 'Incomplete', detail: 'some of its files are missing' };
    case 'outdated':
      return {
        warning: 'Outdated',
        detail: `update to version ${region.dataVersion} is ${toFetch}`,
      };
  }
}

/** "4.5 of 11 MB". */
function progressWords(receivedBytes: number | 'all', total: string): string {
  if (receivedBytes === 'all') return 'Installing…';
  return `${formatBytes(receivedBytes).replace(' MB', '')} of ${total}`;
}
