import type { SqlConnection } from '@/services/databases';
import type { FakePhone } from '@/test/fakes/fakePhone';

const NEVER = new Promise<never>(() => {});

/**
 * Stands between an app and its storage. Cutting it is what a kill looks like from the disk: no
 * call is answered again, an open transaction is rolled back, and a file may be left half written.
 */
export class Lifeline {
  private isCut = false;
  private writesLeft = Infinity;
  private onCut = () => {};
  private readonly connections: SqlConnection[] = [];
  private readonly calls: Promise<unknown>[] = [];

  constructor({ files, databases }: FakePhone) {
    const { write, append, move, remove } = files;
    const firstHalf = (contents) => contents.slice(0, contents.length / 2);
    files.write = (path, contents) =>
      this.write(
        () => write(path, contents),
        () => write(path, firstHalf(contents)),
      );
    files.append = (path, bytes) =>
      this.write(
        () => append(path, bytes),
        () => append(path, firstHalf(bytes)),
      );
    files.move = (from, to) => this.write(() => move(from, to));
    files.remove = (path) => this.write(() => remove(path));

    const { open } = databases;
    databases.open = async (name) => {
      const connection = await open(name);
      this.connections.push(connection);
      return {
        exec: (sql) => this.write(() => connection.exec(sql)),
        run: (sql, params) => this.write(() => connection.run(sql, params)),
        all: (sql, params) => this.call(() => connection.all(sql, params)),
        close: connection.close,
      };
    };
  }

  async cut() {
    this.isCut = true;
    await Promise.allSettled(this.calls);
    await Promise.all(this.connections.map((connection) => connection.close()));
    this.onCut();
  }

  /** Lets a number of writes through, and resolves once the next has been cut short. */
  cutAfter(writes: number) {
    this.writesLeft = writes;
    return new Promise<void>((resolve) => (this.onCut = resolve));
  }

  private write(whole: () => Promise<void>, torn = async () => {}) {
    if (this.writesLeft-- !== 0) return this.call(whole);
    void this.call(torn);
    void this.cut();
    return NEVER;
  }

  private call<Result>(work: () => Promise<Result>) {
    if (this.isCut) return NEVER;
    const call = work();
    this.calls.push(call);
    return call;
  }
}
