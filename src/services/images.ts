export type ImageSource = 'library' | 'camera';

export interface ImageSize {
  width: number;
  height: number;
}

/** An image in a temporary file. */
export interface ImageFile extends ImageSize {
  uri: string;
}

export interface ImageService {
  /** Asks for the permission if the owner has not decided yet. */
  requestCameraAccess(): Promise<boolean>;
  /** Resolves to an empty array when the owner cancels. */
  pickImages(source: ImageSource, maxCount: number): Promise<ImageFile[]>;
  /** Writes an upright JPEG without metadata, scaled to `width` if given. Rejects for a corrupt file. */
  encodeJpeg(uri: string, width?: number): Promise<ImageFile>;
}
