/** An image in a form: `uri` is a local file until `isUploaded`, then the stored URL. */
export interface ImageValue {
  uri: string;
  isUploaded: boolean;
}

/** The second segment of an upload path, `{restaurantId}/{purpose}`. */
export type ImagePurpose = 'logo' | 'cover' | 'menuItem' | 'offer' | 'event';
