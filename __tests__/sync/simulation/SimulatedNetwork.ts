import { RemoteError, type RemoteStore } from '../../../src/sync/RemoteStore';

interface Request {
  send(): Promise<unknown>;
  /** Set once the server has handled the request. */
  reply?: Promise<unknown>;
  settle(result: Promise<unknown>): void;
}

/** Holds a device's request, and then its reply, until the simulation delivers or loses it. */
export class SimulatedNetwork {
  readonly remote: RemoteStore;
  isOffline = false;
  private request: Request | null = null;
  /** Requests that the device gave up on, and that can still reach the server. */
  private readonly lateRequests: Request[] = [];

  constructor(server: RemoteStore) {
    const hold = <Result>(send: () => Promise<Result>) =>
      new Promise<Result>(resolve => {
        this.request = { send, settle: result => resolve(result as Promise<Result>) };
      });
    this.remote = {
      readUser: () => hold(() => server.readUser()),
      readPage: query => hold(() => server.readPage(query)),
      readDocument: (collection, id) => hold(() => server.readDocument(collection, id)),
      commitWrites: (version, writes) => hold(() => server.commitWrites(version, writes)),
      readSmartTaxTable: currency => hold(() => server.readSmartTaxTable(currency)),
      // Counts are sent in parallel and only feed the progress bar.
      countDocuments: server.countDocuments,
    };
  }

  get hasRequest() {
    return this.request !== null;
  }

  /** Moves the request to the server, or its reply to the device. */
  deliver({ reportsConflictAsDenied = false } = {}) {
    const { request } = this;
    if (!request) return;
    if (this.isOffline) {
      this.lose();
    } else if (request.reply) {
      this.request = null;
      request.settle(request.reply);
    } else {
      request.reply = request.send().catch((error: RemoteError) => {
        const isDenied = error.code === 'conflict' && reportsConflictAsDenied;
        throw isDenied ? new RemoteError('denied', 'Lost race') : error;
      });
      request.reply.catch(() => {});
    }
  }

  /** Times out the request. It is a lost reply if the server has already handled it. */
  lose() {
    const { request } = this;
    if (!request) return;
    this.request = null;
    if (!request.reply) this.lateRequests.push(request);
    request.settle(Promise.reject(new RemoteError('unavailable', 'Timeout')));
  }

  deliverLateRequest() {
    this.lateRequests
      .pop()
      ?.send()
      .catch(() => {});
  }
}
