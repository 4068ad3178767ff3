interface ImageSize {
  width: number;
  height: number;
}

/** Limits the area rather than a side, so that a long, narrow slip stays wide enough to read. */
export function fitImageSize({ width, height }: ImageSize, maxPixelCount: number): ImageSize {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
