import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.7;

export interface JpegOptions {
  /** A larger image is scaled down until its longer side has this length. */
  maxSidePixels: number;
  /** Clockwise. */
  rotationDegrees?: number;
}

export interface Images {
  /** Resolves with the URI of a new temporary JPEG, which is upright and has no EXIF data. */
  encodeJpeg: (uri: string, options: JpegOptions) => Promise<string>;
}

export const nativeImages: Images = {
  encodeJpeg: async (uri, { maxSidePixels, rotationDegrees = 0 }) => {
    const context = ImageManipulator.manipulate(uri);
    let original: ImageRef | undefined;
    let result: ImageRef | undefined;
    try {
      original = await context.renderAsync();
      const { width, height } = original;
      if (Math.max(width, height) > maxSidePixels)
        context.resize(width > height ? { width: maxSidePixels } : { height: maxSidePixels });
      if (rotationDegrees !== 0) context.rotate(rotationDegrees);
      result = await context.renderAsync();
      return (await result.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // Garbage collection would free the bitmaps too late for a series of large photos.
      for (const sharedObject of [original, result, context]) sharedObject?.release();
    }
  },
};
