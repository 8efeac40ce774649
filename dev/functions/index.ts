import './offCloud';
import { createFunctions } from '../../functions/src/createFunctions';
import { httpsTransport } from '../../functions/src/webhook/transport';
import { outboxPushSender } from './outboxPushSender';

module.exports = createFunctions({ pushSender: outboxPushSender, webhookTransport: httpsTransport() });
