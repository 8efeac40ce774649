export const DEV_PASSWORD = 'coldwake-dev';
export const DEV_INGEST_KEY = 'dev-ingest-key';

/** The tracker that the demo fleet leaves alone, for readings posted by hand. */
export const QUIET_SERIAL = 'ABC12345';
