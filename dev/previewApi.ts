/** What the app's page offers to end-to-end tests, as `window.previewApi`. */
export interface PreviewApi {
  /** Resolves when every file change so far would survive a reload. */
  flushFiles(): Promise<void>;
  /** Downloads all files as one zip, which `?app&snapshot=<url>` loads. */
  downloadSnapshot(): void;
}

declare global {
  interface Window {
    previewApi: PreviewApi;
  }
}
