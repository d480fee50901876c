// The web app talks to the server that served it.

export const canChooseServer: boolean = false;

export function serverAddress(): string {
  return window.location.origin;
}

export async function setServerAddress(): Promise<boolean> {
  return false;
}

export async function restoreServerAddress(): Promise<void> {}
