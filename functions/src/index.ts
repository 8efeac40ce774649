import { createFunctions } from './createFunctions';
import { httpsTransport } from './webhook/transport';

module.exports = createFunctions({ pushSender: null, webhookTransport: httpsTransport() });
