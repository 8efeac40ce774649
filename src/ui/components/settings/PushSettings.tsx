import { useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { ALERT_TYPES } from '../../../domain/alerts/alert';
import { ALERT_TITLES } from '../../../domain/alerts/wording';
import { useSaveSettings } from '../../hooks/useAccount';
import { usePushStatus, type PushStatus } from '../../hooks/usePush';
import { useUser } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { Button } from '../../primitives/Button';
import { Notice } from '../../primitives/Notice';
import { SettingsCard, SettingsRow, Summary } from '../../primitives/SettingsRow';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { Toggle } from '../../primitives/Toggle';
import { BellIcon, BellOffIcon, ListFilterIcon } from '../../theme/icons';
import { Sheet } from '../shell/Sheet';

const HINTS: Partial<Record<PushStatus, string>> = {
  denied: 'Notifications are blocked on this device. Allow them in its settings. Alerts still appear in the app.',
  failed: 'This device could not register for push. Turn it off and on to try again.',
  elsewhere: 'Pushes go to one device at a time, and now not to this one. Turn push off and on to get them here.',
};

export function PushSettings(): ReactNode {
  const { push_enabled, muted_alert_types: muted } = useUser().profile;
  const status = usePushStatus();
  const save = useSaveSettings();
  const { write } = useWrite();
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      {status === 'not_set_up' ? (
        <SettingsRow
          icon={BellOffIcon}
          tone="muted"
          title="Push is not set up"
          subtitle="Alerts appear while the app is open, and go to the organisation’s webhook if it has one."
        />
      ) : (
        <SettingsCard>
          <Toggle
            label="Push notifications"
            value={push_enabled}
            onChange={(on) =>
              write(() => save(on ? { push_enabled: true } : { push_enabled: false, push_token: null }))
            }
          >
            <Summary icon={BellIcon} title="Push notifications" subtitle="Alerts while the app is closed" />
          </Toggle>
          <Notice text={HINTS[status]} />
          {status === 'denied' && Platform.OS !== 'web' && (
            <Button variant="outlined" label="Open device settings" onPress={() => Linking.openSettings()} />
          )}
        </SettingsCard>
      )}
      <SettingsRow
        icon={ListFilterIcon}
        title="Notify me about"
        subtitle={
          muted.length === 0
            ? 'Every type of alert'
            : `${ALERT_TYPES.length - muted.length} of ${ALERT_TYPES.length} types of alert`
        }
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="Notify me about" onClose={() => setChoosing(false)}>
          <Text variant="small" tone="secondary">
            Every alert is still listed under Alerts.
          </Text>
          <Column>
            {ALERT_TYPES.map((type) => (
              <Toggle
                key={type}
                label={ALERT_TITLES[type]}
                value={!muted.includes(type)}
                onChange={(on) =>
                  write(() =>
                    save({ muted_alert_types: on ? muted.filter((other) => other !== type) : [...muted, type] }),
                  )
                }
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
