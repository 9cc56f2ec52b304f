import { BYTES_PER_MB } from '@/common/region';

const wholeNumbers = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function formatNumber(value: number): string {
  return wholeNumbers.format(value);
}

/** "1 trail", "1,204 trails". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "0.6 MB", "28 MB" or "18.4 GB". */
export function formatBytes(bytes: number): string {
  const megabytes = bytes / BYTES_PER_MB;
  if (megabytes >= 1000) return `${(megabytes / 1000).toFixed(1)} GB`;
  if (megabytes >= 10 || bytes === 0) return `${Math.round(megabytes)} MB`;
  return `${Math.max(megabytes, 0.1).toFixed(1)} MB`;
}
