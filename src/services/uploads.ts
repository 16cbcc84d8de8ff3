export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  fileUri: string;
  fieldName: string;
  mimeType: string;
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Exists beside `fetch`, which reports no upload progress. */
export interface UploadService {
  /** Posts a multipart form with one file. Rejects only when no response arrives. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
}
