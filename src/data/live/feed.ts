import { throttle } from 'es-toolkit/function/throttle';
import { createStore } from 'zustand/vanilla';
import { SECOND, type Millis } from '../../domain/units/time';
import type { OfflineCache } from './cache';
import type { Source } from './source';

const SAVE_EVERY = 2 * SECOND;
const RETRY_DELAY_MS = 15 * SECOND;

export interface FeedState<Value> {
  /** Undefined until the cache or the server has answered. */
  value: Value | undefined;
  updatedAt: Millis | null;
  status: 'waiting' | 'live' | 'unreachable' | 'failed';
  error?: unknown;
}

/** A source's latest value: cached first, then fresh. It listens only while someone is subscribed. */
export class Feed<Value> {
  private readonly store = createStore<FeedState<Value>>(() => ({
    value: undefined,
    updatedAt: null,
    status: 'waiting',
  }));
  private subscribers = 0;
  private stopListening?: () => void;
  private retryTimer?: ReturnType<typeof setTimeout>;

  private readonly save = throttle((value: Value, savedAt: Millis) => {
    if (this.source.forCache) void this.cache.write(this.source.key, { value: this.source.forCache(value), savedAt });
  }, SAVE_EVERY);

  constructor(
    private readonly source: Source<Value>,
    private readonly cache: OfflineCache,
  ) {}

  readonly getState = (): FeedState<Value> => this.store.getState();

  readonly subscribe = (listener: (state: FeedState<Value>, previousState: FeedState<Value>) => void): (() => void) => {
    const unsubscribe = this.store.subscribe(listener);
    this.subscribers += 1;
    if (!this.stopListening) {
      this.restart();
      if (this.source.forCache) void this.showCached();
    }
    return () => {
      unsubscribe();
      this.subscribers -= 1;
      // One view may replace another that followed the same source.
      queueMicrotask(() => this.stopIfUnused());
    };
  };

  readonly restart = (): void => {
    clearTimeout(this.retryTimer);
    this.stopListening?.();
    if (this.getState().status === 'failed') this.store.setState({ status: 'waiting' });
    this.stopListening = this.source.listen({
      next: (value) => {
        const updatedAt = Date.now();
        this.store.setState({ value, updatedAt, status: 'live' });
        this.save(value, updatedAt);
      },
      unconfirmed: () => this.store.setState({ status: 'unreachable' }),
      error: (error) => {
        // Firestore never resumes a listener after an error, and the alert listeners have no "Try again" button.
        this.retryTimer = setTimeout(this.restart, RETRY_DELAY_MS);
        this.store.setState({ status: 'failed', error });
      },
    });
  };

  private stopIfUnused(): void {
    if (this.subscribers > 0) return;
    clearTimeout(this.retryTimer);
    this.stopListening?.();
    this.stopListening = undefined;
    this.save.flush();
    this.store.setState(this.store.getInitialState(), true);
  }

  private async showCached(): Promise<void> {
    const cached = await this.cache.read<Value>(this.source.key);
    const stillWanted = this.subscribers > 0 && this.getState().value === undefined;
    if (cached && stillWanted) this.store.setState({ value: cached.value, updatedAt: cached.savedAt });
  }
}

/** One user's feeds, so that screens which follow the same source share it. */
export class Feeds {
  private readonly byKey = new Map<string, unknown>();

  constructor(private readonly cache: OfflineCache) {}

  of<Value>(source: Source<Value>): Feed<Value> {
    const key = `${source.key} ${source.variant}`;
    if (!this.byKey.has(key)) this.byKey.set(key, new Feed(source, this.cache));
    return this.byKey.get(key) as Feed<Value>;
  }
}
