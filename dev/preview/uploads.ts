import type { UploadService } from '../../src/services/uploads';
import { previewFiles } from './files';

export const previewUploads: UploadService = {
  async uploadFile({ url, headers, fileUri, fieldName, signal, onProgress }) {
    const form = new FormData();
    form.append(fieldName, await previewFiles.readFile(fileUri));

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`POST ${url} had no response`));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};
