import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useDialog } from '../../hooks/useDialog';
import { Button } from '../../primitives/Button';
import { IconTile } from '../../primitives/Icon';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { RADIUS, SPACE } from '../../theme/metrics';
import { makeStyles } from '../../theme/useTheme';

export function DialogView(): ReactNode {
  const styles = useStyles();
  const { asked } = useDialog();
  if (!asked) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={asked.title}
      onRequestClose={() => asked.answer(false)}
    >
      <View style={styles.scrim}>
        <Column gap="md" align="center" style={styles.dialog}>
          <IconTile shape={asked.icon} tone="danger" size={64} />
          <Text role="heading" variant="subheading" centred>
            {asked.title}
          </Text>
          <Text variant="lead" tone="secondary" centred>
            {asked.message}
          </Text>
          <Row style={styles.buttons}>
            <Button fill variant="ghost" label="Cancel" onPress={() => asked.answer(false)} />
            <Button fill variant="danger" label={asked.confirmLabel} onPress={() => asked.answer(true)} />
          </Row>
        </Column>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.gutter,
    backgroundColor: palette.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    padding: 28,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  buttons: { alignSelf: 'stretch', marginTop: SPACE.sm },
}));
