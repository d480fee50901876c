import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

/** Sharp on paper, and under the server's 512 kB even as a PNG that does not compress. */
const LARGEST = { width: 480, height: 240 };

type Outcome = { dataUrl: string } | 'denied' | 'cancelled';

/** It rejects when the chosen file is no picture. */
export async function pickLogo(): Promise<Outcome> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const photo = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!photo) return 'cancelled';

  const picture = await ImageManipulator.manipulate(photo.uri).renderAsync();
  const scale = Math.min(1, LARGEST.width / picture.width, LARGEST.height / picture.height);
  const [width, height] = [picture.width, picture.height].map((side) =>
    Math.max(1, Math.round(side * scale)),
  );
  const shrunk = await ImageManipulator.manipulate(photo.uri)
    .resize({ width, height })
    .renderAsync();
  // PNG keeps a transparent ground, which JPEG would turn black.
  const format = photo.mimeType === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.PNG;
  const { base64 } = await shrunk.saveAsync({ format, compress: 0.9, base64: true });
  return { dataUrl: `data:image/${format};base64,${base64}` };
}
