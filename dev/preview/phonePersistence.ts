import { clear, createStore, del, entries, get, set } from 'idb-keyval';
import type { SqlStatement } from '../fakes/fakeDatabase';
import type { FileEntry } from '../fakes/fakeFileStorage';
import type { FakePhone } from '../fakes/fakePhone';
import {
  applyPhoneSettings,
  getPhoneSettings,
  type PhoneSettings,
} from './phoneSettings';

const SNAPSHOT_DELAY_MS = 1000;
const SNAPSHOT_KEY = 'snapshot';
const SESSION_KEY = 'daybird-preview-session';

interface Snapshot {
  bytes: Uint8Array;
  commitNumber: number;
}

interface JournalEntry {
  statements: SqlStatement[];
  commitNumber: number;
}

interface Session {
  settings: PhoneSettings;
  journal: JournalEntry[];
}

/**
 * Makes a fake phone survive a reload. Files and snapshots of the database go
 * to IndexedDB. A snapshot follows a commit with a delay, to stay off the tap
 * path; commits that no snapshot holds yet go to the synchronous localStorage
 * as the page closes, and are replayed by the next load.
 */
export class PhonePersistence {
  private readonly databaseStore = createStore(
    'daybird-preview-database',
    'values',
  );
  private readonly fileStore = createStore('daybird-preview-files', 'values');
  private journal: JournalEntry[] = [];
  private commitNumber = 0;
  private snapshotTimeout: ReturnType<typeof setTimeout> | undefined;
  private readonly pageListeners = new AbortController();

  constructor(private readonly phone: FakePhone) {}

  /** Loads the stored state into the phone, and stores its changes from then on. */
  async start(): Promise<void> {
    await this.restoreState();
    this.phone.fileStorage.onChange = (path, entry) =>
      entry === null
        ? del(path, this.fileStore)
        : set(path, entry, this.fileStore);
    this.phone.database.commits.subscribe(statements => {
      this.commitNumber += 1;
      this.journal.push({ statements, commitNumber: this.commitNumber });
      clearTimeout(this.snapshotTimeout);
      this.snapshotTimeout = setTimeout(
        () => this.saveSnapshot(),
        SNAPSHOT_DELAY_MS,
      );
    });
    const { signal } = this.pageListeners;
    window.addEventListener('pagehide', () => this.saveSession(), { signal });
    document.addEventListener('visibilitychange', () => this.saveSession(), {
      signal,
    });
  }

  async saveSnapshot(): Promise<void> {
    clearTimeout(this.snapshotTimeout);
    const snapshot = await this.phone.database.exportFile(bytes => ({
      bytes,
      commitNumber: this.commitNumber,
    }));
    await set(SNAPSHOT_KEY, snapshot, this.databaseStore);
    this.journal = this.journal.filter(
      ({ commitNumber }) => commitNumber > snapshot.commitNumber,
    );
  }

  /** Kills the app and stores nothing more, so that the next load is a fresh install. */
  async eraseState(): Promise<void> {
    this.phone.killProcess();
    this.pageListeners.abort();
    clearTimeout(this.snapshotTimeout);
    localStorage.removeItem(SESSION_KEY);
    await Promise.all([clear(this.databaseStore), clear(this.fileStore)]);
  }

  private saveSession(): void {
    const session: Session = {
      settings: getPhoneSettings(this.phone),
      journal: this.journal,
    };
    localStorage.setItem(SESSION_KEY, JSON.stringify(session));
  }

  private async restoreState(): Promise<void> {
    const [snapshot, files] = await Promise.all([
      get<Snapshot>(SNAPSHOT_KEY, this.databaseStore),
      entries<string, FileEntry>(this.fileStore),
    ]);
    const session: Session | null = JSON.parse(
      localStorage.getItem(SESSION_KEY) ?? 'null',
    );
    const snapshotCommitNumber = snapshot?.commitNumber ?? 0;
    this.journal = (session?.journal ?? []).filter(
      ({ commitNumber }) => commitNumber > snapshotCommitNumber,
    );
    this.commitNumber = snapshotCommitNumber + this.journal.length;
    this.phone.database.importFile(
      snapshot?.bytes ?? null,
      this.journal.flatMap(({ statements }) => statements),
    );
    await Promise.all(
      files.map(([path, entry]) =>
        this.phone.fileStorage.setEntry(path, entry),
      ),
    );
    if (session !== null) {
      applyPhoneSettings(this.phone, session.settings);
    }
  }
}
