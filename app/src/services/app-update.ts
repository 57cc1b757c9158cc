export interface AppUpdate {
  subscribe(listener: () => void): () => void;
  /** Whether a new version has been fetched whole. */
  isReady(): boolean;
  /** Starts to keep the app on the device, and to watch for new versions. */
  watch(): Promise<void>;
  look(): void;
  reload?: () => Promise<void>;
}

/** A phone gets new versions from wherever the app was installed. */
export const appUpdate: AppUpdate = {
  subscribe: () => () => undefined,
  isReady: () => false,
  watch: async () => undefined,
  look: () => undefined,
};
