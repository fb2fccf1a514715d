import { EVENT_PALETTE } from '@/constants/palette';
import { MAX_PHOTO_SIZE, PHOTO_JPEG_QUALITY } from '@/constants/photo';

async function encodeJpeg(canvas: OffscreenCanvas): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** The browser's file chooser replaces both the camera and the gallery. */
export async function pickBrowserPhoto(): Promise<Uint8Array | null> {
  const file = await chooseImageFile();
  if (!file) return null;
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIZE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return encodeJpeg(canvas);
}

/** Background, hair, shoulders and face, in fractions of the picture's size. */
const PORTRAIT_CIRCLES = [
  { color: EVENT_PALETTE.cyan.light.solid, centerY: 0.5, radius: 1 },
  { color: EVENT_PALETTE.orange.dark.soft, centerY: 0.38, radius: 0.24 },
  { color: EVENT_PALETTE.amber.dark.solid, centerY: 1.05, radius: 0.4 },
  { color: EVENT_PALETTE.orange.light.soft, centerY: 0.44, radius: 0.19 },
];

export function drawPortrait(): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(MAX_PHOTO_SIZE, MAX_PHOTO_SIZE);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.scale(MAX_PHOTO_SIZE, MAX_PHOTO_SIZE);
  for (const { color, centerY, radius } of PORTRAIT_CIRCLES) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(0.5, centerY, radius, 0, 2 * Math.PI);
    context.fill();
  }
  return encodeJpeg(canvas);
}
