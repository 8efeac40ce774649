import { request } from 'node:https';
import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { SECOND } from '../../../src/domain/units/time';

const ANSWER_TIMEOUT = 10 * SECOND;

export interface WebhookTransport {
  /** Gives the answer's status code, and throws if there is none. */
  post(url: string, headers: Record<string, string>, body: string): Promise<number>;
}

/** Follows no redirect, and refuses private addresses as the name resolves, so that DNS cannot lead it to one. */
export function httpsTransport(
  agentOptions?: ConstructorParameters<typeof RequestFilteringHttpsAgent>[0],
): WebhookTransport {
  const agent = new RequestFilteringHttpsAgent(agentOptions);
  return {
    post: (url, headers, body) =>
      new Promise((resolve, reject) => {
        request(url, { method: 'POST', agent, headers, signal: AbortSignal.timeout(ANSWER_TIMEOUT) }, (response) => {
          resolve(response.statusCode ?? 0);
          response.destroy();
        })
          .on('error', reject)
          .end(body);
      }),
  };
}
