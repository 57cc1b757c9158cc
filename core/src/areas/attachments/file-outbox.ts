import type { Intent } from '../../commands/make-op';
import { t } from '../../language/translate';
import { Breather } from '../../sync/device/breather';
import type { Device, Saved } from '../../sync/device/device';
import { TransportError } from '../../sync/device/ports';
import { heldBack, isStuck, MAX_TRIES, type QueuedOp } from '../../sync/device/queued-op';
import { DAY_MS } from '../../values/dates';
import { Listeners } from '../../values/listeners';
import type { FileParent, FileStore, HeldFile, NewFile, Upload } from './held-files';

// Files that were sent stay a while: they show offline, and a restored server needs them again.
const KEPT_MS = 30 * DAY_MS;
const KEPT_BYTES = 100 * 1024 * 1024;
// A save that has taken this long was cut short, and the server knows whether its op was stored.
const LONGEST_SAVE_MS = 60_000;

interface OutboxOptions {
  device: Device;
  store: FileStore;
  upload: Upload;
  deviceTime: () => number;
  /** Tells the browser's other tabs, which then call their `reload`. */
  announce?: () => void;
}

export interface OutboxState {
  /** Oldest first. */
  files: readonly HeldFile[];
  uploading: { id: string; fraction: number } | null;
}

const createsAttachment = ({ op }: QueuedOp): boolean => op.entity === 'attachment' && op.op === 'create';

/** The files that are not sent and have no op in the queue to stand for them. So each counts once. */
export function filesOnTheirOwn(files: readonly HeldFile[], queue: readonly QueuedOp[]): HeldFile[] {
  const unsent = files.filter(({ state }) => state === 'waiting' || state === 'failed');
  if (unsent.length === 0) return unsent;
  const unapplied = queue.filter((entry) => createsAttachment(entry) && (entry.state === 'pending' || isStuck(entry)));
  const queued = new Set(unapplied.map(({ op }) => op.entityId));
  return unsent.filter(({ id }) => !queued.has(id));
}

interface ChangesAround {
  before?: readonly Intent[];
  after?: readonly Intent[];
}

export const changesToAttach = (
  parent: FileParent,
  files: readonly NewFile[],
  around: ChangesAround = {},
): Intent[] => [
  ...(around.before ?? []),
  ...files.map(({ id, fileName, mime, bytes }): Intent => [
    'attachment create',
    id,
    { ...parent, fileName, mime, sizeBytes: bytes.length },
  ]),
  ...(around.after ?? []),
];

/** The bytes of one person's attachments, from being picked until the server has them. */
export class FileOutbox {
  state: OutboxState = { files: [], uploading: null };
  private readonly listeners = new Listeners();
  readonly subscribe = this.listeners.subscribe;
  private readonly unsubscribe: () => void;
  private readonly breather: Breather;
  private heldIds: string[] = [];
  private turn: Promise<unknown> = Promise.resolve();
  private tidied = false;
  private closed = false;

  private constructor(private readonly options: OutboxOptions) {
    this.breather = new Breather(options.deviceTime);
    options.device.waitForFiles(() => this.state.files.some(({ state }) => state !== 'sent'));
    this.unsubscribe = options.device.subscribe(() => this.followDiscards());
    this.followDiscards();
  }

  static async open(options: OutboxOptions): Promise<FileOutbox> {
    const outbox = new FileOutbox(options);
    await outbox.reload();
    return outbox;
  }

  reload(): Promise<void> {
    return this.inTurn(() => this.load());
  }

  async close(): Promise<void> {
    this.unsubscribe();
    await this.turn;
    this.closed = true;
  }

  /** Saves the files with their ops, and the changes that go `before` and `after` them: all or none. */
  async attach(parent: FileParent, files: readonly NewFile[], around?: ChangesAround): Promise<Saved> {
    const { device, store, deviceTime } = this.options;
    const held = files.map(({ bytes, ...file }): HeldFile => {
      return { ...parent, ...file, sizeBytes: bytes.length, heldAt: deviceTime(), state: 'saving', tries: 0 };
    });
    let result: Saved | undefined;
    await this.edit(async () => {
      try {
        for (const [at, file] of held.entries()) await store.put(file, files[at]?.bytes);
        result = await device.submit(changesToAttach(parent, files, around));
      } finally {
        for (const file of held)
          await (result?.saved ? store.put({ ...file, state: 'waiting' }) : store.remove(file.id));
      }
    });
    return result as Saved;
  }

  bytesOf(id: string): Promise<Uint8Array | undefined> {
    return this.options.store.read(id);
  }

  retry(id: string): Promise<void> {
    return this.mark(id, { state: 'waiting', tries: 0, reason: undefined });
  }

  forget(id: string): Promise<void> {
    return this.edit(() => this.options.store.remove(id));
  }

  /** Uploads each file whose op the server has applied. Call it after a sync. Gives whether any must be tried again. */
  async send(): Promise<boolean> {
    await this.reload();
    if (!this.tidied) await this.tidy();
    const tried = new Set<string>();
    const ready = () =>
      filesOnTheirOwn(this.state.files, this.options.device.state.queue).filter(({ state }) => state === 'waiting');
    const untried = () => ready().find(({ id }) => !tried.has(id));
    for (let file = untried(); file && !this.closed; file = untried()) {
      tried.add(file.id);
      await this.sendOne(file);
    }
    return ready().length > 0;
  }

  private async sendOne(file: HeldFile): Promise<void> {
    const { id, tries } = file;
    const show = (uploading: OutboxState['uploading']) => this.publish({ uploading });
    const bytes = await this.bytesOf(id).catch(() => undefined);
    if (!bytes) return this.mark(id, { state: 'failed', reason: t('This device can no longer read the file') });
    // Someone else may have signed in meanwhile, and must never send this person's files.
    if (this.closed) return;
    try {
      show({ id, fraction: 0 });
      const answer = await this.breather.request(() =>
        this.options.upload(file, bytes, (fraction) => show({ id, fraction })),
      );
      if (answer.result === 'gone') await this.forget(id);
      else
        await this.mark(
          id,
          answer.result === 'stored'
            ? { state: 'sent', reason: undefined }
            : { state: 'failed', reason: answer.reason },
        );
    } catch (error) {
      if (!(error instanceof TransportError)) throw error;
      // A full disk can last, and the person should know what their file waits for.
      if (error.kind === 'busy' && file.reason !== error.message) await this.mark(id, { reason: error.message });
      if (error.kind !== 'failed') throw error;
      await this.mark(id, tries + 1 < MAX_TRIES ? { tries: tries + 1 } : { state: 'failed', reason: error.message });
    } finally {
      show(null);
    }
  }

  private tidy(): Promise<void> {
    const { device, store, deviceTime } = this.options;
    this.tidied = true;
    return this.edit(async () => {
      let keptBytes = 0;
      for (const file of this.state.files.filter(({ state }) => state === 'sent').reverse()) {
        const lostByServer = device.state.view.get('attachment', file.id)?.uploadState === 'pending';
        keptBytes += file.sizeBytes;
        if (lostByServer) await store.put({ ...file, state: 'waiting', tries: 0 });
        else if (keptBytes > KEPT_BYTES || deviceTime() - file.heldAt > KEPT_MS) await store.remove(file.id);
      }
    });
  }

  /** An op that was held back and has left the queue without a trace was discarded, and its file goes with it. */
  private followDiscards(): void {
    const { queue, view } = this.options.device.state;
    const creates = queue.filter(createsAttachment);
    const discarded = this.heldIds.filter(
      (id) => !creates.some(({ op }) => op.entityId === id) && !view.get('attachment', id),
    );
    const held = creates.length > 0 ? heldBack(queue) : undefined;
    this.heldIds = creates.filter(({ key }) => held?.has(key)).map(({ op }) => op.entityId);
    // If this fails, the upload learns that the attachment is gone.
    for (const id of discarded) this.forget(id).catch(() => undefined);
  }

  private mark(id: string, changes: Partial<HeldFile>): Promise<void> {
    return this.edit(async () => {
      const file = this.state.files.find((each) => each.id === id);
      if (file) await this.options.store.put({ ...file, ...changes });
    });
  }

  private edit(write: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      if (this.closed) throw new TransportError('unauthorised', t('You are signed out'));
      await write();
      await this.load();
      this.options.announce?.();
    });
  }

  private async load(): Promise<void> {
    const { device, store, deviceTime } = this.options;
    const isSaved = ({ id, heldAt }: HeldFile) =>
      device.state.view.get('attachment', id) !== undefined || deviceTime() - heldAt > LONGEST_SAVE_MS;
    const files = (await store.list()).map((file): HeldFile =>
      file.state === 'saving' && isSaved(file) ? { ...file, state: 'waiting' } : file,
    );
    this.publish({ files: files.sort((a, b) => a.heldAt - b.heldAt) });
  }

  private publish(changes: Partial<OutboxState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.notify();
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const result = this.turn.then(work);
    this.turn = result.catch(() => undefined);
    return result;
  }
}
