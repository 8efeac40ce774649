import * as Notifications from 'expo-notifications';
import * as z from 'zod/mini';
import type { PushTarget } from '../../domain/alerts/alert';
import type { PushChannel } from './pushChannel';

const targetSchema = z.object({ alert_id: z.string(), trip_id: z.string(), serial: z.string() });

// The app's own toast replaces the system banner.
const FOREGROUND_BEHAVIOUR = {
  shouldPlaySound: true,
  shouldShowList: true,
  shouldShowBanner: false,
  shouldSetBadge: false,
};

function targetOf({ request }: Notifications.Notification): PushTarget | null {
  return targetSchema.safeParse(request.content.data).data ?? null;
}

/** The phone's own APNs or FCM token, with no push service between. */
export const phonePush: PushChannel | null = {
  isDenied: async () => (await Notifications.getPermissionsAsync()).status === 'denied',

  async askPermission() {
    // Android asks only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync('alerts', {
      name: 'Alerts',
      importance: Notifications.AndroidImportance.MAX,
    });
    await Notifications.requestPermissionsAsync();
  },

  getToken: async () => String((await Notifications.getDevicePushTokenAsync()).data),
  unregister: () => Notifications.unregisterForNotificationsAsync(),

  listen({ onToken, onMessage, onTap }) {
    // Without a handler, a push that arrives in the foreground makes no sound and is not kept.
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOUR });
    const open = (response: Notifications.NotificationResponse | null): void => {
      const target = response && targetOf(response.notification);
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      onTap(target);
    };
    // The tap that started the app came before anything was listening.
    open(Notifications.getLastNotificationResponse());
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(open),
      Notifications.addPushTokenListener(({ data }) => onToken(String(data))),
      Notifications.addNotificationReceivedListener((notification) => {
        const { title, body } = notification.request.content;
        onMessage({ title: title ?? '', body: body ?? '', target: targetOf(notification) });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
