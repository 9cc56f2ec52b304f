import { addProtocol, AJAXError } from 'maplibre-gl';
import { FILE_PROTOCOL, files } from '@/dev/preview/standIns/files';

/** Lets the map read the files stand-in, as the phone's map reads `file://`. */
export function servePhoneFiles(): void {
  addProtocol(FILE_PROTOCOL, async ({ url, type }) => {
    const path = url.slice(files.urlOf('').length);
    // A tile that answers 404 draws as empty, as a missing file does on the phone.
    if ((await files.sizeOf(path)) === null) throw new AJAXError(404, 'Not Found', url, new Blob());
    const contents = new Response((await files.read(path)) as BodyInit);
    return { data: type === 'json' ? await contents.json() : await contents.arrayBuffer() };
  });
}
