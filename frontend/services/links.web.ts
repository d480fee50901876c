/** Pages open in a new tab, where expo-linking would replace the app. */
export async function openLink(link: string): Promise<void> {
  window.open(link, /^(\/|https?:)/.test(link) ? '_blank' : '_self', 'noopener');
}
