import { promisify } from 'node:util';
import { LIMITS } from '@kikir/common';
import type { Request } from 'express';
import multer from 'multer';
import { ApiError, getErrorMessage } from '../errors';
import { type BodyReader, getDeclaredBodyBytes } from './parseInput';

const IMAGE_FIELD = 'image';
/** The image, with room for the text fields and part headers. */
const MAX_BODY_BYTES = LIMITS.maxUploadBytes + LIMITS.maxJsonBodyBytes;

const readMultipartBody: BodyReader = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: {
      fileSize: LIMITS.maxUploadBytes,
      fieldSize: LIMITS.maxJsonBodyBytes,
      fieldNestingDepth: 0,
      parts: 10,
    },
  }).single(IMAGE_FIELD),
);

function createTooLargeError(): ApiError {
  return new ApiError(
    'image_too_large',
    `The image exceeds the size limit of ${LIMITS.maxUploadMegabytes} MB (${LIMITS.maxUploadBytes} bytes)`,
  );
}

/** Buffers the upload in memory, so that a refused file never touches the disk. */
export const readUploadBody: BodyReader = async (request, response) => {
  if (getDeclaredBodyBytes(request) > MAX_BODY_BYTES) {
    throw createTooLargeError();
  }
  try {
    await readMultipartBody(request, response);
  } catch (error) {
    if (
      error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
    ) {
      throw createTooLargeError();
    }
    throw new ApiError(
      'invalid_input',
      `Expected a multipart body with one file, "${IMAGE_FIELD}": ${getErrorMessage(error)}`,
    );
  }
};

export function getUploadedImage({ file }: Request): Buffer {
  if (!file) {
    throw new ApiError(
      'image_missing',
      `The multipart body has no file "${IMAGE_FIELD}"`,
    );
  }
  return file.buffer;
}
