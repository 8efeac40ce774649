import { HttpsError, onCall, type CallableOptions, type CallableRequest, type Request } from 'firebase-functions/https';
import type { UserProfile } from '../../src/domain/accounts/profile';
import { hasRole, type Role } from '../../src/domain/accounts/roles';
import { CALL_INPUTS, type CallInput, type CallName, type CallOutputs } from '../../src/domain/calls';
import type { Services } from './services';
import { readDocument } from './store/documents';

export interface Caller extends UserProfile {
  /** When this session signed in, in epoch seconds. */
  auth_time: number;
}

export type Handler<Name extends CallName, Context = Caller> = (
  services: Services,
  input: CallInput<Name>,
  context: Context,
) => Promise<CallOutputs[Name]>;

/** A newcomer is any user, even one who has yet to replace a one-time password. */
type Access = Role | 'newcomer';

interface Callables {
  forAnyone<Name extends CallName>(name: Name, handler: Handler<Name, Request>, options?: CallableOptions): object;
  forRole<Name extends CallName>(access: Access, name: Name, handler: Handler<Name>, options?: CallableOptions): object;
}

/** Wraps handlers so that each one gets a checked caller and checked input. */
export function callablesWith(services: Services): Callables {
  return {
    forAnyone: (name, handler, options = {}) => ({
      [name]: onCall(options, ({ data, rawRequest }) => handler(services, checkedInput(name, data), rawRequest)),
    }),
    forRole: (access, name, handler, options = {}) => ({
      [name]: onCall(options, async (request) => {
        const caller = await checkedCaller(services, request, access);
        return handler(services, checkedInput(name, request.data), caller);
      }),
    }),
  };
}

function checkedInput<Name extends CallName>(name: Name, data: unknown): CallInput<Name> {
  const parsed = CALL_INPUTS[name].safeParse(data);
  if (parsed.success) return parsed.data as CallInput<Name>;
  throw new HttpsError('invalid-argument', parsed.error.issues[0]?.message ?? 'Invalid input');
}

// The role comes from the profile, not from the token, so that a demotion holds at once.
async function checkedCaller({ db }: Services, { auth }: CallableRequest, access: Access): Promise<Caller> {
  if (!auth) throw new HttpsError('unauthenticated', 'Sign in to do this');
  const profile = await readDocument<UserProfile>(db, 'users', auth.uid);
  const { auth_time } = auth.token;
  if (profile && auth_time < profile.sessions_from) throw new HttpsError('unauthenticated', 'Sign in again to do this');
  if (!profile || (access !== 'newcomer' && (profile.must_change_password || !hasRole(profile.role, access)))) {
    throw new HttpsError('permission-denied', 'You are not allowed to do this');
  }
  return { ...profile, auth_time };
}
