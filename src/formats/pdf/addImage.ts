import type { SplitPng } from '../png/splitAlpha';
import { ref, type PdfFile } from './PdfFile';

export function addImage(file: PdfFile, image: SplitPng): number {
  const { width, height, bits, alphaRows } = image;
  const entries = (colours: number) =>
    `/Type/XObject/Subtype/Image/Width ${width}/Height ${height}/Interpolate true` +
    `/ColorSpace/Device${colours === 1 ? 'Gray' : 'RGB'}/BitsPerComponent ${bits}` +
    `/Filter/FlateDecode/DecodeParms<</Predictor 15/Colors ${colours}` +
    `/BitsPerComponent ${bits}/Columns ${width}>>`;
  const mask = alphaRows
    ? `/SMask ${ref(file.addStream(entries(1), alphaRows))}`
    : '';
  return file.addStream(entries(image.colours) + mask, image.rows);
}
