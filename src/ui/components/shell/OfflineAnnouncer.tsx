import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOffline } from '../../hooks/useSession';

/** Mounted once. Every mounted screen has its own OfflineBanner, so announcing there would repeat the message. */
export function OfflineAnnouncer(): null {
  const isOffline = useOffline();
  useAnnouncement(isOffline && 'Offline');
  return null;
}
