export interface Observer<Value> {
  /** A value that the server has confirmed. */
  next: (value: Value) => void;
  /** The server is out of reach, so the last value may be out of date. */
  unconfirmed: () => void;
  error: (error: unknown) => void;
}

export type Listen<Value> = (observer: Observer<Value>) => () => void;

/** Something on the server that a screen can follow. */
export interface Source<Value> {
  /** Screens that follow the same key and variant share one listener. */
  key: string;
  /** When only this changes, as with a longer page, the last value stays up until the new one comes. */
  variant?: string | number;
  listen: Listen<Value>;
  /** What to keep for offline use. Without it nothing is kept. */
  forCache?: (value: Value) => Value;
}

/** The start of a longer list. */
export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

export function pageOf<Item>(size: number): (items: Item[]) => Page<Item> {
  return (items) => ({ items, hasMore: items.length === size });
}

export function firstHundred<Item>({ items, hasMore }: Page<Item>): Page<Item> {
  return { items: items.slice(0, 100), hasMore: hasMore || items.length > 100 };
}

/** Listens until a confirmed value passes the test. */
export function firstValue<Value>(
  listen: Listen<Value>,
  isWanted: (value: Value) => boolean = () => true,
  giveUp?: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const stop = listen({
      next: (value) => {
        if (!isWanted(value)) return;
        stop();
        resolve(value);
      },
      unconfirmed: () => undefined,
      error: reject,
    });
    giveUp?.addEventListener('abort', stop);
  });
}
