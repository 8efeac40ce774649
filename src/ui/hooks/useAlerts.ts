import { useEffect, useEffectEvent } from 'react';
import { acknowledgeAll, alertsOfOrg, alertsOfTrip, newestAlerts } from '../../data/services/alerts';
import type { Alert, AlertFilter } from '../../domain/alerts/alert';
import type { Millis } from '../../domain/units/time';
import { useLive, useLivePages, type LivePages } from './useLive';
import { useUser } from './useSession';

const MOST_COUNTED = 99;

export function useAlerts(filter: AlertFilter): LivePages<Alert> {
  return useLivePages((member, size) => alertsOfOrg(member, filter, size));
}

export function useAlertsOfTrip(tripId: string | undefined): LivePages<Alert> {
  return useLivePages((member, size) => (tripId ? alertsOfTrip(member, tripId, size) : null));
}

/** "7", "99+", or nothing. */
export function useUnacknowledgedCount(): string | undefined {
  const { value } = useLive((member) => alertsOfOrg(member, { types: [], unacknowledgedOnly: true }, MOST_COUNTED + 1));
  if (!value?.items.length) return undefined;
  return value.hasMore ? `${Math.min(value.items.length, MOST_COUNTED)}+` : String(value.items.length);
}

/** Calls back with alerts as they are stored, newest first, including those that came while the app was offline. */
export function useNewAlerts(onNew: (alerts: Alert[]) => void): void {
  const { member, feeds } = useUser();
  const announce = useEffectEvent(onNew);
  useEffect(() => {
    const feed = feeds.of(newestAlerts(member));
    let known = feed.getState().value;
    return feed.subscribe(({ value }) => {
      const earlier = known;
      known = value;
      const fresh = earlier && value?.filter(({ id }) => !earlier.some((alert) => alert.id === id));
      if (fresh?.length) announce(fresh);
    });
  }, [member, feeds]);
}

interface BulkAcknowledgement {
  /** When the newest alert that this device knows of was stored, by the server's clock. */
  newestKnown: Millis;
  acknowledgeAll: (filter: AlertFilter, seenUntil: Millis, note: string | null) => Promise<void>;
}

export function useBulkAcknowledgement(): BulkAcknowledgement {
  const { member } = useUser();
  return {
    newestKnown: useLive(newestAlerts).value?.[0]?.created_at ?? 0,
    acknowledgeAll: (filter, seenUntil, note) => acknowledgeAll(member, filter, seenUntil, note),
  };
}
