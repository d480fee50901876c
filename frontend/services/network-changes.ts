import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo pings a host on the internet, which a shop's network may not reach.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` at the start, and whenever the device's network may have changed. */
export function onNetworkChange(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}
