import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { PagedList } from '../../components/shell/PagedList';
import { Bar, TabScreen } from '../../components/shell/Screen';
import { TripSummary } from '../../components/trips/TripSummary';
import { useTripSearch } from '../../hooks/useTrips';
import { Card } from '../../primitives/Card';
import { EmptyState } from '../../primitives/EmptyState';
import { SearchField } from '../../primitives/SearchField';
import { ReportIcon, SearchXIcon } from '../../theme/icons';

export function ReportsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const [search, setSearch] = useState('');
  const trips = useTripSearch(search);
  const empty = search ? (
    <EmptyState
      icon={SearchXIcon}
      title={trips.value?.hasMore ? 'No recent trip matches' : 'No trip matches'}
      hint="Type the start of a name, serial, reference or place."
    />
  ) : (
    <EmptyState icon={ReportIcon} title="No trips yet" hint="Every shipment gets a report." />
  );
  return (
    <TabScreen title="Reports" subtitle="Pick a trip">
      <OfflineBanner updatedAt={trips.updatedAt} />
      <Bar>
        <SearchField label="Search trips" value={search} onChange={setSearch} />
      </Bar>
      <PagedList
        pages={trips}
        empty={empty}
        renderItem={(trip) => (
          <Card onPress={() => navigate('Report', { tripId: trip.id })}>
            <TripSummary trip={trip} />
          </Card>
        )}
      />
    </TabScreen>
  );
}
