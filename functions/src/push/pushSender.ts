import type { PushTarget } from '../../../src/domain/alerts/alert';

/** Handed in by a functions entry. Throwing makes the server try again later. */
export interface PushSender {
  send(token: string, title: string, body: string, target?: PushTarget): Promise<void>;
}
