import { MAX_UPLOAD_BYTES } from '@delta/shared/schemas/files';
import express, { type RequestHandler } from 'express';
import multer from 'multer';
import { ApiError, invalidFields } from '../services/ApiError';

const MAX_JSON_BYTES = 100 * 1024;

export const readJsonBody: RequestHandler = express.json({ limit: MAX_JSON_BYTES, type: () => true, inflate: false });

const readMultipart = multer({
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 },
}).single('file');

export const readUpload: RequestHandler = (request, response, next) => {
  readMultipart(request, response, (error: unknown) => {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      next(new ApiError(413, 'file_too_large', `A file can have at most ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`));
    } else if (error) {
      next(new ApiError(400, 'unreadable', 'The body must be multipart, with one part called "file".'));
    } else {
      next(request.file ? undefined : invalidFields({ file: 'required' }));
    }
  });
};
