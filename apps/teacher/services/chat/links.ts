const OWN_MACHINE = /^https?:\/\/(localhost|127\.0\.0\.1|0\.0\.0\.0|\[::1?\])(:\d+)?(?=\/)/;

/** A server with no public address names its own interface, which no parent can open. This phone knows a better one. */
export const reachableLink = (url: string, serverUrl: string): string => url.replace(OWN_MACHINE, () => serverUrl);
