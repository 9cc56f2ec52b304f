import type { ClosureChanges } from '@/server/closures/publishClosures';
import type { ImportSummary } from '@/server/db/imports';
import type { SourceCopy } from '@/server/db/sources';
import { SOURCE_IDS, type SourceId } from '@/server/sources/catalog';

const READ_BY_TILES: SourceId[] = ['land', 'terrain'];

function listCounts(counts: Record<string, number>): string {
  const items = Object.entries(counts).map(([label, count]) => `${label} ${count}`);
  return items.join(', ') || 'none';
}

function section(title: string, lines: string[]): string {
  return [title, ...lines.map((line) => `  ${line}`)].join('\n');
}

function describeSource(id: SourceId, copy: SourceCopy | undefined): string[] {
  if (!copy) return [`${id}: absent`];
  if (READ_BY_TILES.includes(id)) return [`${id}: read only by "tiles", copied on ${copy.date}`];
  const dropped = Object.entries(copy.dropped).sort(([, a], [, b]) => b - a);
  return [
    `${id}: ${copy.read} rows read, copied on ${copy.date}`,
    ...dropped.map(([reason, count]) => `  dropped ${count}: ${reason}`),
    ...copy.problems.map((problem) => `  problem: ${problem}`),
  ];
}

export function describeClosureChanges({ published, ended }: ClosureChanges): string {
  return `Closures: ${published} new or changed, ${ended} ended`;
}

export function describeChanges({ features, closures, newVersions }: ImportSummary): string[] {
  const { total, added, changed, removed } = features;
  return [
    `Features: ${total} in all, ${added} added, ${changed} changed, ${removed} removed`,
    describeClosureChanges(closures),
    `New region versions: ${listCounts(newVersions)}`,
  ];
}

export function reportText(summary: ImportSummary, copies: SourceCopy[]): string {
  const copiesById = new Map(copies.map((copy) => [copy.id, copy]));
  const sources = SOURCE_IDS.flatMap((id) => describeSource(id, copiesById.get(id)));
  const chips = Object.entries(summary.chips).map(
    ([group, counts]) => `${group}: ${listCounts(counts)}`,
  );
  return [
    section(`What the import of ${summary.importedAt} changed`, describeChanges(summary)),
    section('Sources', sources),
    section('Features with an inferred value', [listCounts(summary.inferred)]),
    section('Features that each filter chip matches', chips),
  ].join('\n\n');
}
