// Crashlytics has no browser version, so nothing is reported from one.
export function startCrashReports(): void {}

export function reportCrash(): void {}
