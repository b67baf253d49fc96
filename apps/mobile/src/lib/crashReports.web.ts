/** The web build is a preview, and its content security policy lets it reach only its own server. */
export function startCrashReports(): void {}

export function reportCrash(): void {}
