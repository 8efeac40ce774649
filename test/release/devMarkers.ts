import { DEV_INGEST_KEY, DEV_PASSWORD } from '../../dev/seed/logins';
import { PROJECT_ID } from '../../dev/stack/addresses';
import { DEV_PASSWORD_SECRET } from '../../dev/stack/adminServices';

const DEV_STRINGS = [DEV_PASSWORD, DEV_INGEST_KEY, DEV_PASSWORD_SECRET, PROJECT_ID, 'pushOutbox'];

export function findDevStrings(bundleContent) {
  return DEV_STRINGS.filter((devString) => bundleContent.includes(devString));
}

/** `modulePaths` are relative to the repository root, with or without a leading slash. */
export function findDevModules(modulePaths) {
  return modulePaths.filter((modulePath) => /^\/?(dev|test|bench)\//.test(modulePath));
}
