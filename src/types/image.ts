/** `uri` is a local file while `isUploaded` is false, and then the stored URL. */
export interface ImageValue {
  uri: string;
  isUploaded: boolean;
}

/** The second segment of an upload path, `{restaurantId}/{purpose}`. */
export type ImagePurpose = 'logo' | 'cover' | 'menuItem' | 'offer' | 'event';

export type PhotoSource = 'library' | 'camera';

/** Identifies the form field that has the camera or the photo library open. */
export interface PhotoRequest {
  pathname: string;
  params: Record<string, string>;
  fieldName: string;
  source: PhotoSource;
}

/** `getImage` serves these widths, in pixels. */
export type ThumbnailWidth = 200 | 400 | 800 | 1200;
