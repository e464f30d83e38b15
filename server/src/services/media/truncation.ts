const GIF_HEADER_BYTES = 13;
const GIF_HEADER_FLAGS_OFFSET = 10;
const GIF_EXTENSION = { marker: 0x21, headerBytes: 2 };
const GIF_FRAME = { marker: 0x2c, headerBytes: 11, flagsOffset: 9 };

function getColourTableBytes(flags = 0): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

/** Follows the lengths that the blocks of a GIF declare, to see whether they run past its end. */
function isTruncatedGif(data: Buffer): boolean {
  let offset =
    GIF_HEADER_BYTES + getColourTableBytes(data[GIF_HEADER_FLAGS_OFFSET]);
  while (
    data[offset] === GIF_FRAME.marker ||
    data[offset] === GIF_EXTENSION.marker
  ) {
    offset +=
      data[offset] === GIF_FRAME.marker
        ? GIF_FRAME.headerBytes +
          getColourTableBytes(data[offset + GIF_FRAME.flagsOffset])
        : GIF_EXTENSION.headerBytes;
    // Each sub-block starts with its length, and an empty one ends the block.
    let subBlockBytes: number;
    do {
      subBlockBytes = data[offset] ?? 0;
      offset += 1 + subBlockBytes;
    } while (subBlockBytes > 0);
  }
  return offset > data.length;
}

/** Detects the truncation that sharp tolerates: a GIF or APNG that is cut after its first frame. */
export function isTruncated(data: Buffer, format: string): boolean {
  if (format === 'gif') {
    return isTruncatedGif(data);
  }
  return format === 'png' && data.lastIndexOf('IEND') === -1;
}
