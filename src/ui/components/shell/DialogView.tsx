import { useState, type ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { useDialog, type Question } from '../../hooks/useDialog';
import { Button } from '../../primitives/Button';
import { IconTile } from '../../primitives/Icon';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { RADIUS, SPACE } from '../../theme/metrics';
import { makeStyles } from '../../theme/useTheme';

export function DialogView(): ReactNode {
  const { asked } = useDialog();
  return asked && <ConfirmDialog question={asked} onAnswer={asked.answer} />;
}

interface ConfirmDialogProps {
  question: Question;
  onAnswer: (confirmed: boolean) => void;
}

function ConfirmDialog({ question, onAnswer }: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const [pendingAnswer, setPendingAnswer] = useState<boolean | null>(null);
  // iOS cannot dismiss a sheet while this modal is presented on it, so `onAnswer` waits for `onDismiss` there.
  const submitAnswer = Platform.OS === 'ios' ? setPendingAnswer : onAnswer;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={pendingAnswer === null}
      onDismiss={() => onAnswer(pendingAnswer === true)}
      aria-label={question.title}
      onRequestClose={() => submitAnswer(false)}
    >
      <View style={styles.scrim}>
        <Column gap="md" align="center" style={styles.dialog}>
          <IconTile shape={question.icon} tone="danger" size={64} />
          <Text role="heading" variant="subheading" centred>
            {question.title}
          </Text>
          <Text variant="lead" tone="secondary" centred>
            {question.message}
          </Text>
          <Row style={styles.buttons}>
            <Button fill variant="ghost" label="Cancel" onPress={() => submitAnswer(false)} />
            <Button fill variant="danger" label={question.confirmLabel} onPress={() => submitAnswer(true)} />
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
