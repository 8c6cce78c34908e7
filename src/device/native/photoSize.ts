const MAX_EDGE_PIXELS = 1600;

interface Size {
  width: number;
  height: number;
}

/** Scales a size down, never up, so that its long edge is at most MAX_EDGE_PIXELS. */
export function getPhotoSize({width, height}: Size): Size {
  const scale = Math.min(MAX_EDGE_PIXELS / Math.max(width, height), 1);
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
}
