import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IdentityCard } from '../../components/settings/IdentityCard';
import { PushSettings } from '../../components/settings/PushSettings';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { TabScreen } from '../../components/shell/Screen';
import { useAccount, useSaveSettings } from '../../hooks/useAccount';
import { useAppearance } from '../../hooks/useAppearance';
import { useOrganisationName } from '../../hooks/useOrganisation';
import { useHasRole, useUnit } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import { useWrite } from '../../hooks/useWrite';
import { Button } from '../../primitives/Button';
import { Scroll } from '../../primitives/Scroll';
import { Section } from '../../primitives/Section';
import { Segments } from '../../primitives/Segments';
import { SettingsRow } from '../../primitives/SettingsRow';
import { Text } from '../../primitives/Text';
import {
  HistoryIcon,
  KeyRoundIcon,
  LockIcon,
  LogOutIcon,
  RadioIcon,
  SunMoonIcon,
  ThermometerIcon,
  UsersIcon,
  WebhookIcon,
} from '../../theme/icons';

const ADMIN_PAGES = [
  { screen: 'Users', icon: UsersIcon, title: 'Users', subtitle: 'Invite people and set their roles' },
  { screen: 'ManageTrackers', icon: RadioIcon, title: 'Trackers', subtitle: 'Register and retire them' },
  { screen: 'IngestKeys', icon: KeyRoundIcon, title: 'Ingest keys', subtitle: 'What trackers send readings with' },
  { screen: 'Webhook', icon: WebhookIcon, title: 'Alert webhook', subtitle: 'Alerts to a chat channel or pager' },
  { screen: 'History', icon: HistoryIcon, title: 'History', subtitle: 'Who did what, and when' },
] as const;

export function SettingsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { signOut } = useAccount();
  const [appearance, setAppearance] = useAppearance();
  const save = useSaveSettings();
  const { write } = useWrite();
  const leaving = useTask();
  const units = (
    <Segments
      label="Temperature unit"
      options={{ C: '°C', F: '°F' }}
      value={useUnit()}
      onChange={(temp_unit) => write(() => save({ temp_unit }))}
    />
  );

  return (
    <TabScreen title="Settings" subtitle={useOrganisationName()}>
      <OfflineBanner updatedAt={null} />
      <Scroll>
        <IdentityCard />
        <Section title="Display">
          <SettingsRow icon={ThermometerIcon} title="Temperature unit" trailing={units} />
          <SettingsRow icon={SunMoonIcon} title="Appearance">
            <Segments
              label="Appearance"
              options={{ dark: 'Dark', light: 'Light', system: 'System' }}
              value={appearance}
              onChange={setAppearance}
            />
          </SettingsRow>
        </Section>
        <Section title="Notifications">
          <PushSettings />
        </Section>
        {useHasRole('admin') && (
          <Section title="Organisation">
            {ADMIN_PAGES.map(({ screen, ...row }) => (
              <SettingsRow key={screen} {...row} onPress={() => navigate(screen)} />
            ))}
          </Section>
        )}
        <Section title="Account">
          <SettingsRow icon={LockIcon} title="Change password" onPress={() => navigate('ChangePassword')} />
          <Button
            variant="outlined"
            icon={LogOutIcon}
            label="Sign out"
            busy={leaving.progress !== 'idle'}
            onPress={() => leaving.run(signOut)}
          />
        </Section>
        <Text variant="note" tone="muted" centred>
          Maps from Natural Earth. Towns from GeoNames, CC BY 4.0.
        </Text>
      </Scroll>
    </TabScreen>
  );
}
