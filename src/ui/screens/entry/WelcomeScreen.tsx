import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '../../components/shell/Logo';
import { Page } from '../../components/shell/Screen';
import { useSession } from '../../hooks/useSession';
import { Button } from '../../primitives/Button';
import { Notice } from '../../primitives/Notice';
import { Scroll } from '../../primitives/Scroll';
import { Column } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { ScanBarcodeIcon } from '../../theme/icons';
import { NARROW_COLUMN, SPACE } from '../../theme/metrics';

export function WelcomeScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { endedByServer } = useSession();
  return (
    <Page>
      <Scroll contentContainerStyle={NARROW_COLUMN}>
        <Column gap="lg" align="center" style={styles.hero}>
          <Logo size={88} />
          <Text role="heading" variant="display">
            Coldwake
          </Text>
          <Text tone="secondary" centred>
            Know the moment a load is too warm, too cold, opened or silent.
          </Text>
        </Column>
        <Notice text={endedByServer && 'You were signed out because an admin changed your account.'} />
        <Button label="Sign in" onPress={() => navigate('SignIn')} style={styles.tall} />
        <Button
          variant="outlined"
          icon={ScanBarcodeIcon}
          label="Track a shipment"
          onPress={() => navigate('GuestLookup')}
          style={styles.tall}
        />
      </Scroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
  tall: { minHeight: 56 },
});
