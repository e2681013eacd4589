import { BinaryBitmap, Code128Reader, HybridBinarizer, RGBLuminanceSource } from '@zxing/library';
import { PNG } from 'pngjs';

/** Reads a Code 128 barcode from a PNG image with ZXing. */
export function decodeBarcode(image: Buffer): string {
  const { data, width, height } = PNG.sync.read(image);
  const luminances = Uint8ClampedArray.from(
    { length: width * height },
    (_, index) => data[index * 4]!,
  );
  const bitmap = new BinaryBitmap(
    new HybridBinarizer(new RGBLuminanceSource(luminances, width, height)),
  );
  return new Code128Reader().decode(bitmap).getText();
}
