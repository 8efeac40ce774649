import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatPosition, type Position } from '../../../domain/geography/position';
import { showInMaps } from '../../hooks/useLocation';
import { useTowns } from '../../hooks/useMapData';
import { Button } from '../../primitives/Button';
import { Column, Row } from '../../primitives/Stack';
import { Text } from '../../primitives/Text';
import { ExternalLinkIcon } from '../../theme/icons';

export function PositionLine({ position, age }: { position: Position; age?: string }): ReactNode {
  const towns = useTowns();
  return (
    <Row>
      <Column fill>
        <Text variant="label" numberOfLines={1}>
          {towns?.describe(position) ?? 'Latest position'}
        </Text>
        <Text variant="note" tone="muted" numberOfLines={1}>
          {age ?? formatPosition(position)}
        </Text>
      </Column>
      <Button
        variant="ghost"
        icon={ExternalLinkIcon}
        label="Open in Maps"
        onPress={() => showInMaps(position)}
        style={styles.flush}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 } });
