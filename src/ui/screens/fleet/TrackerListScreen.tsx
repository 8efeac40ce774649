import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { TrackerFilterName } from '../../../domain/trackers/filters';
import { countOf, formatNumber } from '../../../domain/units/numbers';
import { Fab } from '../../components/shell/Fab';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { Pending } from '../../components/shell/Pending';
import { Bar, TabScreen } from '../../components/shell/Screen';
import { AttentionCard } from '../../components/trackers/AttentionCard';
import { FilterChips } from '../../components/trackers/FilterChips';
import { NoTrackers } from '../../components/trackers/NoTrackers';
import { TrackerRows } from '../../components/trackers/TrackerRows';
import { FleetMapPane } from '../../deferred/components';
import { useFleet, useRefresh } from '../../hooks/useFleet';
import { useOrganisationName } from '../../hooks/useOrganisation';
import { useHasRole, useOffline } from '../../hooks/useSession';
import { useTrackerList } from '../../hooks/useTrackerList';
import { useOpenTrackerDetail } from '../../navigation/useOpenTrackerDetail';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { IconButton } from '../../primitives/IconButton';
import { IconNote } from '../../primitives/Notice';
import { SearchField } from '../../primitives/SearchField';
import { InfoIcon, ListIcon, MapIcon, RefreshCwIcon, SearchXIcon } from '../../theme/icons';

export function TrackerListScreen(): ReactNode {
  const { navigate } = useNavigation();
  const openTrackerDetail = useOpenTrackerDetail();
  const fleet = useFleet();
  const refresh = useRefresh();
  const offline = useOffline();
  const organisation = useOrganisationName();
  const isOperator = useHasRole('operator');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<TrackerFilterName>('all');
  const [onMap, setOnMap] = useState(false);
  const list = useTrackerList(fleet.value?.trackers, search, filter);
  const openTracker = useCallback((serial: string) => openTrackerDetail({ serial }), [openTrackerDetail]);
  const unsaved = (fleet.value?.total ?? 0) - list.all.length;

  const showAll = (): void => {
    setSearch('');
    setFilter('all');
  };
  const content = (): ReactNode => {
    if (!fleet.value || fleet.failure) return <Pending on={fleet} />;
    if (fleet.value.total === 0) return <NoTrackers />;
    if (list.shown.length === 0) {
      return (
        <EmptyState icon={SearchXIcon} title="No tracker matches">
          <Button variant="outlined" label="Show all" onPress={showAll} />
        </EmptyState>
      );
    }
    if (onMap) return <FleetMapPane key={filter + search} entries={list.shown} onPress={openTracker} />;
    const summarised = filter === 'all' && search === '' && list.counts.active > 0 && !offline;
    return (
      <TrackerRows
        {...refresh}
        query={filter + search}
        list={list}
        onPress={openTracker}
        header={summarised ? <AttentionCard counts={list.counts} onPress={() => setFilter('attention')} /> : null}
      />
    );
  };
  const actions = (
    <>
      {Platform.OS === 'web' && (
        <IconButton icon={RefreshCwIcon} label="Refresh" busy={refresh.refreshing} onPress={refresh.refresh} />
      )}
      <IconButton
        icon={onMap ? ListIcon : MapIcon}
        label={onMap ? 'Show list' : 'Show map'}
        onPress={() => setOnMap(!onMap)}
      />
    </>
  );

  return (
    <TabScreen title="Trackers" subtitle={fleet.confirmed || offline ? organisation : 'Updating…'} actions={actions}>
      <OfflineBanner updatedAt={fleet.updatedAt} />
      {list.all.length > 0 && (
        <Bar>
          <SearchField label="Search by serial or name" value={search} onChange={setSearch} />
          <FilterChips counts={list.counts} chosen={filter} onChoose={setFilter} />
          <IconNote
            icon={InfoIcon}
            text={
              unsaved > 0 &&
              `The ${formatNumber(list.all.length)} most urgent. ${countOf(unsaved, 'more tracker')} once connected.`
            }
          />
        </Bar>
      )}
      {content()}
      {isOperator && !onMap && <Fab label="New shipment" onPress={() => navigate('ShipmentForm')} />}
    </TabScreen>
  );
}
