const CHANGES = ['online', 'offline'];

export function onNetworkChange(listener: () => void): () => void {
  listener();
  CHANGES.forEach((type) => window.addEventListener(type, listener));
  return () => CHANGES.forEach((type) => window.removeEventListener(type, listener));
}
