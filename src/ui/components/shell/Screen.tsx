import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../primitives/IconButton';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { BackIcon } from '../../theme/icons';
import { COLUMN, SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { makeStyles } from '../../theme/useTheme';

interface Props {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** Keeps content clear of the status bar, the home bar and the keyboard. */
export function Page({ children, aboveTabBar }: { children: ReactNode; aboveTabBar?: boolean }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Column fill style={[COLUMN, { paddingTop: top, paddingBottom: aboveTabBar ? 0 : bottom }]}>
        {children}
      </Column>
    </KeyboardAvoidingView>
  );
}

export function TabScreen({ title, subtitle, actions, children }: Props & { subtitle: string }): ReactNode {
  return (
    <Page aboveTabBar>
      <Row style={useStyles().header}>
        <Column fill>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="lead" tone="muted" numberOfLines={1}>
            {subtitle || '\u00a0'}
          </Text>
        </Column>
        {actions}
      </Row>
      {children}
    </Page>
  );
}

export function PushedScreen({ title, actions, children }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Page>
      <Row style={styles.header}>
        <IconButton icon={BackIcon} label="Back" onPress={navigation.goBack} />
        <Text role="heading" variant="subheading" centred numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </Row>
      {children}
    </Page>
  );
}

/** Controls that stay in place above or below a screen's scrolling part. */
export function Bar({ children, footer }: { children: ReactNode; footer?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={[styles.bar, footer && styles.footer]}>
      {children}
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
  title: { flex: 1 },
  actions: { width: TOUCH_TARGET },
  bar: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
  footer: { paddingTop: SPACE.md, paddingBottom: SPACE.md, borderTopWidth: 1, borderTopColor: palette.border },
}));
