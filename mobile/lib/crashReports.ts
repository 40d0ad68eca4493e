export function reportCrash(_error: Error): void {}
