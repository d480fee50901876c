import * as Linking from 'expo-linking';
import { serverAddress } from './api/server-address';

/** Opens a full address (https:, tel:, mailto:) or a path on our server. */
export async function openLink(link: string): Promise<void> {
  await Linking.openURL(link.startsWith('/') ? serverAddress() + link : link);
}
