import { useState, useSyncExternalStore } from 'react';
import type { Member } from '../../data/firebase/client';
import { isDenied } from '../../data/firebase/problems';
import type { Page, Source } from '../../data/live/source';
import type { Millis } from '../../domain/units/time';
import { useUser } from './useSession';

/** A value that a screen waits for. */
export interface Loadable<Value> {
  value: Value | undefined;
  failure: string | null;
  retry: () => void;
}

export interface Live<Value> extends Loadable<Value> {
  /** False for a value from the cache, or from before the connection dropped. */
  confirmed: boolean;
  updatedAt: Millis | null;
}

export interface LivePages<Item> extends Live<Page<Item>> {
  showMore: () => void;
}

const NOTHING: Source<never> = { key: 'nothing', listen: () => () => undefined };

export function useLive<Value>(sourceFor: (member: Member) => Source<Value> | null): Live<Value> {
  const { member, feeds } = useUser();
  const source = sourceFor(member) ?? (NOTHING as unknown as Source<Value>);
  const feed = feeds.of(source);
  const state = useSyncExternalStore(feed.subscribe, feed.getState);

  const [last, setLast] = useState({ key: source.key, state });
  if (state.value !== undefined && last.state !== state) setLast({ key: source.key, state });
  const { value, updatedAt } = state.value === undefined && last.key === source.key ? last.state : state;

  const reason = isDenied(state.error)
    ? 'This does not exist, or you are not allowed to see it'
    : 'This could not be loaded';
  return {
    value,
    updatedAt,
    confirmed: state.status === 'live',
    failure: state.status === 'failed' ? reason : null,
    retry: feed.restart,
  };
}

export function useLivePages<Item>(
  sourceFor: (member: Member, size: number) => Source<Page<Item>> | null,
  firstSize = 50,
): LivePages<Item> {
  const key = sourceFor(useUser().member, firstSize)?.key;
  const [grown, setGrown] = useState({ key, size: firstSize });
  const size = grown.key === key ? grown.size : firstSize;
  const live = useLive((member) => {
    const source = sourceFor(member, size);
    // The offline copy is a first page, which must not replace a longer one on screen.
    return source && size > firstSize ? { ...source, forCache: undefined } : source;
  });
  // A longer page is read from its start, so doubling keeps the total of reads proportional to what is shown.
  const showMore = (): void => {
    if (live.confirmed && live.value?.hasMore) setGrown({ key, size: size * 2 });
  };
  return { ...live, showMore };
}
