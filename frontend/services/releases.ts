// An installed app gets a new release by being installed again. See releases.web.ts.

export function watchReleases(): void {}

export function onNewRelease(_listener: () => void): () => void {
  return () => undefined;
}

export const isNewReleaseReady = (): boolean => false;

export function openNewRelease(): void {}
