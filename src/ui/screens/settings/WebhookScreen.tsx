import { useState, type ReactNode } from 'react';
import type { WebhookStatus } from '../../../domain/rollout/webhook';
import { formatDateTime } from '../../../domain/units/clock';
import { WebhookSheet } from '../../components/rollout/WebhookSheet';
import { FooterAction } from '../../components/shell/FooterAction';
import { Pending } from '../../components/shell/Pending';
import { PushedScreen } from '../../components/shell/Screen';
import { useAnswer, useCall } from '../../hooks/useCall';
import { useWrite } from '../../hooks/useWrite';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { Scroll } from '../../primitives/Scroll';
import { SettingsRow } from '../../primitives/SettingsRow';
import {
  CircleAlertIcon,
  CircleCheckIcon,
  CircleDashedIcon,
  SendIcon,
  TrashIcon,
  WebhookIcon,
} from '../../theme/icons';

export function WebhookScreen(): ReactNode {
  const webhook = useAnswer('getWebhook');
  const [editing, setEditing] = useState(false);
  const closeSheet = (): void => {
    setEditing(false);
    webhook.retry();
  };
  return (
    <PushedScreen title="Alert webhook">
      <Scroll>
        {webhook.value === undefined && <Pending on={webhook} />}
        {webhook.value === null && (
          <EmptyState
            icon={WebhookIcon}
            title="No webhook yet"
            hint="Give the HTTPS address of a chat channel or pager, and every alert is posted there, even when nobody has the app open."
          />
        )}
        {webhook.value && <CurrentWebhook status={webhook.value} onChanged={webhook.retry} />}
      </Scroll>
      <FooterAction label={webhook.value ? 'Change address' : 'Set address'} onPress={() => setEditing(true)} />
      {editing && <WebhookSheet onClose={closeSheet} />}
    </PushedScreen>
  );
}

function CurrentWebhook({
  status: { host, last_result: last },
  onChanged,
}: {
  status: WebhookStatus;
  onChanged: () => void;
}): ReactNode {
  const call = useCall();
  const test = useWrite();
  const removal = useWrite();
  const remove = (): void =>
    removal.write(() => call('removeWebhook', null).then(onChanged), {
      icon: TrashIcon,
      title: 'Remove the webhook?',
      message: `Alerts are no longer posted to ${host}.`,
      confirmLabel: 'Remove',
    });
  return (
    <>
      <SettingsRow icon={WebhookIcon} title={host} subtitle="Gets every alert as signed JSON" />
      {last ? (
        <SettingsRow
          icon={last.delivered ? CircleCheckIcon : CircleAlertIcon}
          tone={last.delivered ? 'good' : 'danger'}
          title={last.delivered ? 'Last message delivered' : 'Last message not delivered'}
          subtitle={`${last.detail} · ${formatDateTime(last.at)}`}
        />
      ) : (
        <SettingsRow icon={CircleDashedIcon} tone="muted" title="Nothing sent yet" />
      )}
      <Button
        variant="outlined"
        icon={SendIcon}
        label="Send a test"
        busy={test.busy}
        onPress={() => test.write(() => call('testWebhook', null).then(onChanged))}
      />
      <Button variant="ghost" label="Remove webhook" busy={removal.busy} onPress={remove} />
    </>
  );
}
