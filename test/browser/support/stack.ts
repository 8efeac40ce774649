import { loopbackStack } from '../../../dev/stack/addresses';

export const stack = loopbackStack(11_000);
export const PRODUCTION_LIKE_WEB = '.cache/web-production-like';
