/** The rejection handler of an effect's background work, which a later run of the effect retries. */
export function ignoreFailure() {}
