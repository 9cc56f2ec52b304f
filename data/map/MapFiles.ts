import type { Services } from '@/services/services';

const FOLDER = 'map-data';

/** The GeoJSON files that the map reads. It reloads one only when its name changes. */
export class MapFiles {
  /** The file that each source was last given. */
  private readonly latest = new Map<string, string>();

  constructor(private readonly services: Pick<Services, 'files' | 'newId'>) {}

  /** Writes a source's next file from the pieces that `fill` hands over, and gives its address. */
  async write(
    sourceId: string,
    fill: (take: (text: string) => Promise<void>) => Promise<void>,
  ): Promise<string> {
    const { files, newId } = this.services;
    await this.removeUnused(sourceId);

    const path = `${FOLDER}/${sourceId}/${newId()}.json`;
    await fill((text) => files.append(path, new TextEncoder().encode(text)));
    this.latest.set(sourceId, path);
    return files.urlOf(path);
  }

  /** The latest stays, as the map may still be reading it, and never retries a missing file. */
  private async removeUnused(sourceId: string): Promise<void> {
    const { files } = this.services;
    const folder = `${FOLDER}/${sourceId}`;
    for (const name of await files.list(folder)) {
      const path = `${folder}/${name}`;
      if (path !== this.latest.get(sourceId)) await files.remove(path);
    }
  }
}
