import type { PushTarget } from '../../domain/alerts/alert';

export interface PushListener {
  onToken: (token: string) => void;
  /** A push that arrives while the app is open. */
  onMessage: (message: { title: string; body: string; target: PushTarget | null }) => void;
  onTap: (target: PushTarget) => void;
}

/** This device's end of push notifications. An entry hands one in where the server has a sender. */
export interface PushChannel {
  isDenied(): Promise<boolean>;
  askPermission(): Promise<void>;
  getToken(): Promise<string>;
  unregister(): Promise<void>;
  listen(listener: PushListener): () => void;
}
