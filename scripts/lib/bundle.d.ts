/** Gives the path of the bundle. */
export function bundleServer(): Promise<string>;
