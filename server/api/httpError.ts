/** A request that cannot be answered. Its message names the cause and is sent to the client. */
export class HttpError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

export function unknownRegion(id: string): HttpError {
  return new HttpError(404, `There is no region "${id}". GET /regions lists them.`);
}
