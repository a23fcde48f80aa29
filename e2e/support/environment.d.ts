declare namespace NodeJS {
  interface ProcessEnv {
    PATH?: string;
    /** The Chromium executable. Defaults to the first one on the PATH. */
    CHROMIUM_PATH?: string;
    /** When set, Playwright reuses the last export of the preview. */
    SKIP_BUILD?: string;
    /** Set by globalSetup for the workers. */
    PREVIEW_URL?: string;
  }
}
