import type { ReactNode } from 'react';
import { TRACKER_FILTERS, type FilterCounts, type TrackerFilterName } from '../../../domain/trackers/filters';
import { formatNumber } from '../../../domain/units/numbers';
import { Chip, ChipRow } from '../../primitives/Chip';

const ALWAYS_SHOWN: TrackerFilterName[] = ['all', 'attention', 'active', 'closed', 'idle'];

interface Props {
  counts: FilterCounts;
  chosen: TrackerFilterName;
  onChoose: (name: TrackerFilterName) => void;
}

export function FilterChips({ counts, chosen, onChoose }: Props): ReactNode {
  const names = (Object.keys(TRACKER_FILTERS) as TrackerFilterName[]).filter(
    (name) => ALWAYS_SHOWN.includes(name) || name === chosen || counts[name] > 0,
  );
  return (
    <ChipRow>
      {names.map((name) => (
        <Chip
          key={name}
          label={`${TRACKER_FILTERS[name].label} ${formatNumber(counts[name])}`}
          chosen={name === chosen}
          onPress={() => onChoose(name)}
        />
      ))}
    </ChipRow>
  );
}
