// What a browser needs here (see host.web.ts), an installed app has by nature.

export function prepareHost(): void {}

export function followOtherTabs(): () => void {
  return () => undefined;
}
