import { useState, type ReactNode } from 'react';
import { parseCoordinates } from '../../../domain/geography/coordinates';
import { countryName } from '../../../domain/geography/countries';
import type { FoundPlace } from '../../../domain/geography/placeSearch';
import { formatPosition, type Position } from '../../../domain/geography/position';
import { useLocate } from '../../hooks/useLocation';
import { useTowns } from '../../hooks/useMapData';
import { useEarlierPlaces, useFoundPlaces } from '../../hooks/usePlaces';
import { useTask } from '../../hooks/useTask';
import { Notice } from '../../primitives/Notice';
import { OptionRow } from '../../primitives/OptionRow';
import { Scroll } from '../../primitives/Scroll';
import { SearchField } from '../../primitives/SearchField';
import { Section } from '../../primitives/Section';
import { Text } from '../../primitives/Text';
import { HistoryIcon, LocateFixedIcon, MapIcon, MapPinIcon, type IconShape } from '../../theme/icons';
import { Bar } from '../shell/Screen';

const MOST_LISTED = 12;

export function PlaceChoices({
  onChoose,
  onPin,
}: {
  onChoose: (place: FoundPlace) => void;
  onPin: () => void;
}): ReactNode {
  const [typed, setTyped] = useState('');
  const towns = useTowns();
  const locate = useLocate();
  const locating = useTask();
  const earlier = useEarlierPlaces(typed);
  const found = useFoundPlaces(typed);
  const coordinates = parseCoordinates(typed);

  const chooseAt = (position: Position | null): void => {
    if (position)
      onChoose({ ...position, label: towns?.describe(position) ?? formatPosition(position), country: null });
  };
  const group = (title: string, icon: IconShape, places: FoundPlace[] = []): ReactNode =>
    places.length > 0 && (
      <Section title={title}>
        {places.slice(0, MOST_LISTED).map((place, index) => (
          <OptionRow
            key={index}
            icon={icon}
            tone="secondary"
            title={place.label}
            subtitle={[place.country && countryName(place.country), formatPosition(place)].filter(Boolean).join(' · ')}
            onPress={() => onChoose(place)}
          />
        ))}
      </Section>
    );
  const nothingMatches = typed.trim() !== '' && !coordinates && earlier.length === 0 && !found?.value?.length;

  return (
    <>
      <Bar>
        <SearchField
          label={found ? 'Town or coordinates' : 'Earlier place or coordinates'}
          value={typed}
          onChange={setTyped}
        />
      </Bar>
      <Scroll>
        {coordinates && (
          <OptionRow
            icon={MapPinIcon}
            title={`Use ${formatPosition(coordinates)}`}
            subtitle={towns?.describe(coordinates)}
            onPress={() => chooseAt(coordinates)}
          />
        )}
        {locate && typed === '' && (
          <OptionRow
            icon={LocateFixedIcon}
            title="Current location"
            busy={locating.progress !== 'idle'}
            onPress={() => locating.run(() => locate().then(chooseAt))}
          />
        )}
        {(typed === '' || nothingMatches) && <OptionRow icon={MapIcon} title="Drop a pin on the map" onPress={onPin} />}
        <Notice text={found?.failure && 'Place search is not answering. Use a pin or coordinates.'} />
        {nothingMatches && (
          <Text variant="small" tone="secondary">
            No place matches. Coordinates are latitude, then longitude: 51.92, 4.48
          </Text>
        )}
        {group('Earlier places', HistoryIcon, earlier)}
        {group('Search results', MapPinIcon, found?.value)}
      </Scroll>
    </>
  );
}
