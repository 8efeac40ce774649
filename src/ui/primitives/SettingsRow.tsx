import type { ReactNode } from 'react';
import { ChevronRightIcon, type IconShape } from '../theme/icons';
import { SPACE } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { makeStyles } from '../theme/useTheme';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SummaryProps {
  icon: IconShape;
  title: string;
  subtitle?: string | null;
  tone?: Tone;
}

interface Props extends SummaryProps {
  onPress?: () => void;
  trailing?: ReactNode;
  /** Shown under the row, inside its card. */
  children?: ReactNode;
}

export function SettingsRow({ onPress, trailing, children, ...summary }: Props): ReactNode {
  return (
    <SettingsCard onPress={onPress}>
      <Row>
        <Summary {...summary} />
        {trailing}
        {onPress && <Icon shape={ChevronRightIcon} tone="muted" size={18} />}
      </Row>
      {children}
    </SettingsCard>
  );
}

export function SettingsCard(props: Pick<Props, 'onPress' | 'children'>): ReactNode {
  return <Card style={useStyles().card} {...props} />;
}

export function Summary({ icon, title, subtitle, tone }: SummaryProps): ReactNode {
  return (
    <Row fill gap="md">
      <IconTile shape={icon} tone={tone} />
      <Column fill>
        <Text variant="row">{title}</Text>
        {!!subtitle && (
          <Text variant="note" tone="secondary">
            {subtitle}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles((palette) => ({ card: { backgroundColor: palette.raised, gap: SPACE.md } }));
