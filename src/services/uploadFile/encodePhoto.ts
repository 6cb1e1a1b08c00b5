import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";

// Keeps the small print of a menu legible for the scanner.
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** Writes a downscaled JPEG and returns its URI. A PNG stays a PNG, because JPEG turns transparent pixels black. */
export async function encodePhoto({ uri, width, height, mimeType }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const format = mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
    const file = await image.saveAsync({ format, compress: JPEG_QUALITY }).finally(() => image.release());
    return file.uri;
  } finally {
    context.release();
  }
}
