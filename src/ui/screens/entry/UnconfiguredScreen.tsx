import type { ReactNode } from 'react';
import { Page } from '../../components/shell/Screen';
import { EmptyState } from '../../primitives/EmptyState';
import { Text } from '../../primitives/Text';
import { SettingsIcon } from '../../theme/icons';

export function UnconfiguredScreen({ missing }: { missing: string[] }): ReactNode {
  return (
    <Page>
      <EmptyState
        icon={SettingsIcon}
        title="This build has no Firebase project"
        hint="Whoever builds the app must set these, as docs/deploying.md explains, and build it again:"
      >
        {missing.map((name) => (
          <Text key={name} variant="label" tone="accent" selectable>
            {name}
          </Text>
        ))}
      </EmptyState>
    </Page>
  );
}
