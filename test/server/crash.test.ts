import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { range } from 'd3-array';
import { chunk } from 'es-toolkit';
import pRetry from 'p-retry';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sweep } from '../../functions/src/sweep/sweep';
import { writeFunctionsPackage } from '../../scripts/functionsPackage';
import { minutesAgo } from '../support/organisation';
import { withoutTriggers } from './support/stack';

const READINGS_EACH = 12_500;
const isWarm = (index) => index % 1_000 >= 495 && index % 1_000 < 505;

test('killing the functions process during 100,000 readings loses and doubles nothing', async () => {
  const send = vi.fn(async () => {});
  const { projectId, direct, org } = await withoutTriggers({ pushSender: { send } });
  await org.giveToken('viewer');
  const folder = path.resolve('.cache/crash-test');
  await writeFunctionsPackage('functions/src/index.ts', folder);

  let child;
  let port;
  const start = async () => {
    child = fork('test/server/support/serveIngest.cjs', [folder], {
      execArgv: [],
      env: { ...process.env, GCLOUD_PROJECT: projectId },
    });
    [port] = await once(child, 'message');
  };
  await start();
  onTestFinished(() => void child.kill('SIGKILL'));

  let answered = 0;
  let restarts = Promise.resolve();
  const tally = { kills: 0, retries: 0 };
  const post = async (body) => {
    const response = await fetch(`http://127.0.0.1:${port}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${org.key}` },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`Answered ${response.status}`);
    await response.json();
    if ((answered += 1) % 45 !== 0) return;
    tally.kills += 1;
    child.kill('SIGKILL');
    restarts = restarts.then(start);
    // Others are cut off mid-request; this sender loses an answer that followed a commit.
    throw new Error('The answer was lost');
  };
  const deliverAll = async ({ serial, at }) => {
    const readings = range(READINGS_EACH).map((index) => ({ recorded_at: at(index), temp_c: isWarm(index) ? 9.5 : 5 }));
    for (const batch of chunk(readings, 500)) {
      const attempt = () =>
        post({ serial, readings: batch }).catch((cause) => Promise.reject(new Error('Not acknowledged', { cause })));
      await pRetry(attempt, { retries: 300, minTimeout: 100, factor: 1, onFailedAttempt: () => (tally.retries += 1) });
    }
  };

  const loads = await Promise.all(range(8).map(() => org.ship({}, { start: minutesAgo(READINGS_EACH) })));
  await Promise.all(loads.map(deliverAll));
  await restarts;
  await sweep(direct);

  expect(tally.kills).toBe(4);
  expect(tally.retries).toBeGreaterThan(tally.kills);
  const alertIds = [];
  for (const load of loads) {
    const alerts = await load.alerts();
    expect((await load.readings()).map(({ recorded_at }) => recorded_at)).toEqual(range(READINGS_EACH).map(load.at));
    expect(alerts.map(({ raised_at }) => raised_at)).toEqual(range(495, READINGS_EACH, 1_000).map(load.at));
    alertIds.push(...alerts.map(({ id }) => id));
  }
  expect(send.mock.calls.map((call) => call[3].alert_id).sort()).toEqual(alertIds.sort());
});
