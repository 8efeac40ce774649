import { useCallback, useRef } from 'react';
import type { Alert, PushTarget } from '../../../domain/alerts/alert';
import { announce } from '../../../domain/alerts/wording';
import { useNewAlerts } from '../../hooks/useAlerts';
import { usePushRegistration } from '../../hooks/usePush';
import { useUser } from '../../hooks/useSession';
import { showToast } from '../../hooks/useToast';
import { useOpenTrackerDetail } from '../../navigation/useOpenTrackerDetail';
import { BellRingIcon } from '../../theme/icons';
import { ALERT_LOOKS, type Look } from '../../theme/looks';

interface Message {
  title: string;
  body: string;
  target: PushTarget | null;
}

/** Shows each new alert over whatever screen is open, once, whether the database or a push brings it first. */
export function AlertAnnouncer(): null {
  const openTrackerDetail = useOpenTrackerDetail();
  const { profile } = useUser();
  const shown = useRef(new Set<string>());

  const onTap = useCallback(
    ({ serial, trip_id }: PushTarget) => openTrackerDetail({ serial, tripId: trip_id, screen: 'TripAlerts' }),
    [openTrackerDetail],
  );
  const onMessage = useCallback(
    ({ title, body, target }: Message, look: Look = { icon: BellRingIcon, tone: 'warning' }) => {
      if (target && shown.current.has(target.alert_id)) return;
      if (target) shown.current.add(target.alert_id);
      showToast({ title, body, ...look, onPress: () => target && onTap(target) });
    },
    [onTap],
  );
  usePushRegistration({ onMessage, onTap });
  useNewAlerts((alerts: Alert[]) => {
    const announcement = announce(alerts, profile);
    if (announcement) onMessage(announcement, ALERT_LOOKS[announcement.type]);
  });
  return null;
}
