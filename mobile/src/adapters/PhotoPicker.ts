export type PhotoSource = 'camera' | 'library';

export type PhotoPickerResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  /** The URIs are temporary files in any image format. The camera returns one photo. */
  pickPhotos(source: PhotoSource, maxPhotoCount: number): Promise<PhotoPickerResult>;
}
