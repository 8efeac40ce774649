// These components import the map, chart and export libraries, which the first screen does not need.
export { FleetMapPane } from '../components/trackers/FleetMapPane';
export { GuestTrackerScreen } from '../screens/entry/GuestTrackerScreen';
export { ShipmentFormScreen } from '../screens/fleet/ShipmentFormScreen';
export { TrackerDetailScreen } from '../screens/fleet/TrackerDetailScreen';
export { ReportScreen } from '../screens/reports/ReportScreen';
