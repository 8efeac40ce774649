import { range } from 'd3-array';
import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';
import { describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/seed/logins';
import { scriptClient, signedInMember } from '../../dev/stack/emulatorClient';
import { recordLoginFailure } from '../../functions/src/accounts/lockout';
import { resetAdmin } from '../../functions/src/accounts/organisations';
import { changePassword as changePasswordOnServer } from '../../functions/src/accounts/passwords';
import { asProblem } from '../../src/data/firebase/problems';
import { firstValue } from '../../src/data/live/source';
import { changePassword, saveSettings, signIn } from '../../src/data/services/accounts';
import { call } from '../../src/data/services/calls';
import { submitChange } from '../../src/data/services/changes';
import { fleet } from '../../src/data/services/trackers';
import { minutesAgo } from '../support/organisation';
import { newOrg, services, signInAs, stack } from './support/stack';

const WRONG = 'Incorrect user ID or password';
const attempt = (userId, password) =>
  signIn(scriptClient(stack), userId, password).then(
    () => 'signed in',
    (error) => asProblem(error).message,
  );
const at = (time) => ({ ...services, now: () => time });
const canRead = (member) =>
  firstValue(fleet(member).listen).then(
    () => true,
    () => false,
  );

describe('the lockout', () => {
  test('refuses the sixth try even with the right password', async () => {
    const { user_id } = (await newOrg()).viewer;
    for (const typed of [user_id, user_id.toUpperCase(), ` ${user_id} `, user_id, user_id])
      expect(await attempt(typed, 'wrong')).toBe(WRONG);
    expect(await attempt(user_id, DEV_PASSWORD)).toBe('Too many attempts. Try again in 15 minutes');
  });

  test.each([
    [14, 'Too many attempts. Try again in 1 minute'],
    [15, 'signed in'],
  ])('after %i minutes: %s', async (minutes, outcome) => {
    const { user_id } = (await newOrg()).viewer;
    for (const password of range(5).map(String))
      await recordLoginFailure(at(minutesAgo(minutes)), { user_id, password });
    expect(await attempt(user_id, DEV_PASSWORD)).toBe(outcome);
  });

  test('checks five of twelve parallel tries, for an unknown ID too', async () => {
    const answers = await Promise.all(range(12).map((index) => attempt('nobody-at-all', `guess ${index}`)));
    expect([
      answers.filter((answer) => answer === WRONG).length,
      answers.filter((answer) => answer.startsWith('Too many')).length,
    ]).toEqual([5, 7]);
  });

  test('cannot be passed by sending the typed password straight to Auth', async () => {
    const { user_id } = (await newOrg()).viewer;
    await expect(
      signInWithEmailAndPassword(scriptClient(stack).auth, `${user_id}@org.invalid`, DEV_PASSWORD),
    ).rejects.toThrow(/wrong-password|invalid-credential/);
    expect(await attempt(` ${user_id.toUpperCase()}`, DEV_PASSWORD)).toBe('signed in');
  });

  test('is cleared by a sign-in, but not by an older session', async () => {
    const { viewer } = await newOrg();
    for (const password of range(4).map(String)) await attempt(viewer.user_id, password);
    const member = await signInAs(viewer);
    expect(await attempt(viewer.user_id, 'wrong')).toBe(WRONG);
    await recordLoginFailure(at(Date.now() + 2_000), { user_id: viewer.user_id, password: 'wrong' });
    await expect(call(member, 'clearLoginFailures', null)).rejects.toThrow('Sign in again');
  });
});

describe('users', () => {
  test('an invited user must replace the one-time password, even if someone squatted on the address', async () => {
    const org = await newOrg();
    const admin = await signInAs(org.admin);
    const invitation = { user_id: `${org.admin.user_id}.dock`, display_name: 'Dock', role: 'operator' };
    await createUserWithEmailAndPassword(scriptClient(stack).auth, `${invitation.user_id}@org.invalid`, 'squatter');
    const { uid, user_id, password } = await call(admin, 'inviteUser', invitation);
    await expect(call(admin, 'inviteUser', { ...invitation, user_id: user_id.toUpperCase() })).rejects.toThrow('taken');

    const newcomer = await signedInMember(stack, user_id, password);
    expect(await canRead(newcomer)).toBe(false);
    await changePassword(newcomer, user_id, 'a password of my own');
    expect([await canRead(newcomer), await attempt(user_id, password)]).toEqual([true, WRONG]);
    expect((await services.auth.getUser(uid)).customClaims).toEqual({ org_id: org.id, role: 'operator' });
  });

  test('changing a password needs a recent sign-in', async () => {
    const { viewer } = await newOrg();
    await expect(
      changePasswordOnServer(
        services,
        { password: 'a thief’s choice' },
        { ...viewer, auth_time: minutesAgo(6) / 1_000 },
      ),
    ).rejects.toThrow('Sign in again');
  });

  test('a reset lifts the lockout, and ends the old password and sessions', async () => {
    const { admin } = await newOrg();
    const session = await signInAs(admin);
    for (const password of range(5).map(String)) await attempt(admin.user_id, password);
    // Sessions are dated in whole seconds.
    await new Promise((resolve) => setTimeout(resolve, 1_000));
    const { password } = await resetAdmin(services, admin.user_id);
    await expect(call(session, 'changePassword', { password: 'a thief’s choice' })).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
    expect([await attempt(admin.user_id, DEV_PASSWORD), await attempt(admin.user_id, password)]).toEqual([
      WRONG,
      'signed in',
    ]);
  });

  test('a demotion and a removal hold at once, and are in the admins’ history', async () => {
    const org = await newOrg();
    const [admin, operator, load] = [await signInAs(org.admin), await signInAs(org.operator), await org.ship()];
    const uid = org.operator.id;
    await call(admin, 'setRole', { uid, role: 'viewer' });
    await expect(submitChange(operator, load.action('close_trip'))).rejects.toMatchObject({
      code: 'permission-denied',
    });
    expect((await services.auth.getUser(uid)).customClaims.role).toBe('viewer');
    await call(admin, 'removeUser', { uid });
    expect([await canRead(operator), await attempt(org.operator.user_id, DEV_PASSWORD)]).toEqual([false, WRONG]);
    expect((await org.stored('changes')).map(({ action }) => action.kind)).toEqual(
      expect.arrayContaining(['set_role', 'remove_user']),
    );
  });

  test('the last admin stays, even when two step down at once', async () => {
    const org = await newOrg();
    const members = [await signInAs(org.admin), await signInAs(org.operator)];
    await expect(call(members[0], 'removeUser', { uid: org.admin.id })).rejects.toThrow('last admin');
    await call(members[0], 'setRole', { uid: org.operator.id, role: 'admin' });
    await Promise.allSettled(members.map((member) => call(member, 'setRole', { uid: member.uid, role: 'viewer' })));
    expect((await org.stored('users')).filter(({ role }) => role === 'admin')).toHaveLength(1);
  });

  test('a registered push token is taken off any other profile', async () => {
    const [earlier, later] = [await newOrg(), await newOrg()];
    const push_token = await earlier.giveToken('viewer');
    await saveSettings(await signInAs(later.viewer), { push_token });
    await expect.poll(async () => (await earlier.profile('viewer')).push_token).toBeNull();
    expect((await later.profile('viewer')).push_token).toBe(push_token);
  });
});
