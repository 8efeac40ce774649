import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countryName, searchCountries } from '../../../domain/geography/countries';
import { Button } from '../../primitives/Button';
import { ChoiceField } from '../../primitives/ChoiceField';
import { EmptyState } from '../../primitives/EmptyState';
import { List } from '../../primitives/Scroll';
import { SearchField } from '../../primitives/SearchField';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { GlobeIcon, SearchXIcon } from '../../theme/icons';
import { CONTROL_HEIGHT } from '../../theme/metrics';
import { Bar } from '../shell/Screen';
import { Sheet } from '../shell/Sheet';

export function CountryField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string | null;
  onChange: (code: string | null) => void;
}): ReactNode {
  const [search, setSearch] = useState<string | null>(null);
  const choose = (code: string | null): void => {
    setSearch(null);
    onChange(code);
  };
  return (
    <>
      <ChoiceField
        label={label}
        icon={GlobeIcon}
        value={value && countryName(value)}
        placeholder="Optional"
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <Sheet tall title={label} onClose={() => setSearch(null)}>
          <Bar>
            <SearchField label="Search countries" value={search} onChange={setSearch} />
            {value && <Button variant="ghost" label="No country" onPress={() => choose(null)} />}
          </Bar>
          <List
            key={search}
            data={searchCountries(search)}
            keyExtractor={({ code }) => code}
            ItemSeparatorComponent={null}
            ListEmptyComponent={<EmptyState icon={SearchXIcon} title="No country matches" />}
            renderItem={({ item }) => (
              <Touchable onPress={() => choose(item.code)} style={styles.row}>
                <Text tone={item.code === value ? 'accent' : 'text'}>{item.name}</Text>
              </Touchable>
            )}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: CONTROL_HEIGHT, justifyContent: 'center' } });
