import sharp from 'sharp';

export const plainImage = (width = 800, height = 600, background = '#0B4F9C') =>
  sharp({ create: { width, height, channels: 3, background } });

export const jpegBytes = (width?, height?, background?) => plainImage(width, height, background).jpeg().toBuffer();
