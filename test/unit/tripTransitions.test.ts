import { describe, expect, test } from 'vitest';
import { mergePlanEdits } from '../../src/domain/shipments/shipment';
import { closeTrip, reopenTrip } from '../../src/domain/trips/transitions';
import { editPlan, memoryTracker, minute, plan, reading } from '../support/memoryTracker';
import { BERLIN, northOf } from '../support/places';

function closeAt(fixture, minuteOffset) {
  fixture.tracker = closeTrip(fixture.tracker, minute(minuteOffset));
}

function reopenAt(fixture, minuteOffset) {
  return fixture.commit((tracker, log) => reopenTrip(tracker, log, minute(minuteOffset)));
}

function getAlertTimes(fixture, alertType) {
  return fixture.findings.filter(({ type }) => type === alertType).map(({ raised_at }) => raised_at);
}

describe('reopening', () => {
  test('alerts a new excursion when the previous one ended in readings uploaded while closed', async () => {
    const fixture = await memoryTracker();
    await fixture.post([reading(0, 9)]);
    closeAt(fixture, 30);
    await fixture.post([reading(10, 5), reading(32, 12)]);
    await reopenAt(fixture, 35);
    expect(getAlertTimes(fixture, 'temp_high')).toEqual([minute(0), minute(32)]);
  });

  test('alerts a new opening when the previous one ended in readings uploaded while closed', async () => {
    const fixture = await memoryTracker();
    await fixture.post([reading(0, 5, { light_open: true })]);
    closeAt(fixture, 30);
    await fixture.post([reading(10, 5, { light_open: false }), reading(32, 5, { light_open: true })]);
    await reopenAt(fixture, 35);
    expect(getAlertTimes(fixture, 'security_open')).toEqual([minute(0), minute(32)]);
  });

  test('does not repeat the alert of a reading that was evaluated before the close but is dated after it', async () => {
    const fixture = await memoryTracker();
    await fixture.post([reading(22, 12), reading(24, 5)]);
    closeAt(fixture, 20);
    await reopenAt(fixture, 30);
    expect(getAlertTimes(fixture, 'temp_high')).toEqual([minute(22)]);
  });

  test('counts readings uploaded while closed against the allowance', async () => {
    const fixture = await memoryTracker({ allowance_min: 25 });
    await fixture.post([reading(0, 5)]);
    closeAt(fixture, 25);
    await fixture.post([reading(10, 9), reading(20, 9), reading(30, 5), reading(40, 9)]);
    await reopenAt(fixture, 45);
    expect(getAlertTimes(fixture, 'allowance_used')).toEqual([minute(40)]);
  });
});

describe('arrived', () => {
  test('is raised at a destination that was edited while the trip was closed', async () => {
    const fixture = await memoryTracker();
    await fixture.post([reading(0, 5, northOf(BERLIN, 0))]);
    closeAt(fixture, 5);
    await editPlan(fixture, { dest_lat: 53 });
    await reopenAt(fixture, 10);
    await fixture.post([reading(50, 5, { lat: 53, lng: BERLIN.lng })]);
    expect(getAlertTimes(fixture, 'arrived')).toEqual([minute(0), minute(50)]);
  });

  test('is not repeated after the destination moves by 11 m', async () => {
    const fixture = await memoryTracker();
    await fixture.post([reading(0, 5, northOf(BERLIN, 0))]);
    await editPlan(fixture, { dest_lat: northOf(BERLIN, 11).lat });
    await fixture.post([reading(50, 5, northOf(BERLIN, 0))]);
    expect(getAlertTimes(fixture, 'arrived')).toEqual([minute(0)]);
  });

  test('is re-armed when a smaller radius excludes the first arrival', async () => {
    const fixture = await memoryTracker({ geofence_m: 50_000 });
    await fixture.post([reading(0, 5, northOf(BERLIN, 35_000))]);
    await editPlan(fixture, { geofence_m: 500 });
    await fixture.post([reading(50, 5, northOf(BERLIN, 0))]);
    expect(getAlertTimes(fixture, 'arrived')).toEqual([minute(0), minute(50)]);
  });
});

test('mergePlanEdits keeps a concurrent edit to another field', () => {
  const merged = mergePlanEdits({
    original: plan(),
    edited: plan({ name: 'Insulin' }),
    current: plan({ temp_max: 6 }),
  });
  expect(merged).toEqual(plan({ name: 'Insulin', temp_max: 6 }));
});
