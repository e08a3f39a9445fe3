import type { JpegOptions } from '../../src/services/native/images';

const PHOTO_SIZE = { width: 1200, height: 1600 };

/** Returns the JPEG of a white canvas after `drawContent` has drawn on it. */
export async function drawJpeg(
  { width, height }: { width: number; height: number },
  drawContent: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  drawContent(context);
  return new Uint8Array(
    await (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 })).arrayBuffer(),
  );
}

export async function convertImage(
  bytes: Uint8Array,
  { maxSidePixels, rotationDegrees = 0 }: JpegOptions,
): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(new Blob([bytes.slice()]));
  const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width * scale, bitmap.height * scale];
  const size = rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
  return drawJpeg(size, (context) => {
    context.translate(size.width / 2, size.height / 2);
    context.rotate((rotationDegrees * Math.PI) / 180);
    context.drawImage(bitmap, -width / 2, -height / 2, width, height);
    bitmap.close();
  });
}

/** Draws what the camera stand-in sees: a numbered sheet of paper on a desk. */
export function drawPaperPhoto(sheetNumber: number): Promise<Uint8Array<ArrayBuffer>> {
  return drawJpeg(PHOTO_SIZE, (context) => {
    context.fillStyle = '#6B5744';
    context.fillRect(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
    context.translate(PHOTO_SIZE.width / 2, 0);
    context.rotate(0.008);
    context.fillStyle = '#FAF7F0';
    context.fillRect(-520, 60, 1050, 1480);
    Object.assign(context, { fillStyle: '#1F2937', textAlign: 'center', font: '72px serif' });
    context.fillText(`محضر جلسة، ورقة ${sheetNumber.toLocaleString('ar-EG')}`, 0, 240);
    context.fillStyle = '#B8BCC4';
    for (let lineIndex = 0; lineIndex < 14; lineIndex += 1) {
      const indent = (lineIndex + sheetNumber) % 5 === 0 ? 380 : 0;
      context.fillRect(indent - 420, 360 + lineIndex * 80, 850 - indent, 14);
    }
  });
}
