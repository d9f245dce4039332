const APP_SCHEME_PATTERN = /^harupum:\/{2,3}/i;
// The router would open `//host` in the browser.
const IN_APP_PATH_PATTERN = /^\/(\w|$)/;

/** Returns the route that a path or a harupum:// link names, and null for any other `url`. */
export function getInAppPath(url: string): string | null {
  const path = url.replace(APP_SCHEME_PATTERN, '/');
  return IN_APP_PATH_PATTERN.test(path) ? path : null;
}
