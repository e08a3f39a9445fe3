import { ProblemError } from '@dosseh/domain';
import type { AppServices } from '../appServices';

/** About 150 dots per inch on A4. */
export const PAGE_SIDE_PIXELS = 1800;

/** Returns the URI of a temporary JPEG of page size. Re-encoding also drops HEIC and the photo's location. */
export async function encodePageImage({ images }: Pick<AppServices, 'images'>, uri: string): Promise<string> {
  try {
    return await images.encodeJpeg(uri, { maxSidePixels: PAGE_SIDE_PIXELS });
  } catch (cause) {
    throw Object.assign(new ProblemError(422, 'image_unreadable'), { cause });
  }
}
