/** A copy in the app's sandbox, readable through `DeviceFiles`. The caller deletes it. */
export interface PickedFile {
  name: string;
  path: string;
  size: number;
}

/** The system's pickers. Cancelling yields an empty list or `false`. */
export interface Pickers {
  pickFiles(options: { allowMultiple: boolean }): Promise<PickedFile[]>;
  /** JPEG or PNG, scaled down so that neither side exceeds `maxDimension` pixels. */
  pickImages(options: {
    maxCount: number;
    maxDimension: number;
  }): Promise<PickedFile[]>;
  /** Copies a sandbox file to a location that the user picks. */
  exportFile(path: string, fileName: string): Promise<boolean>;
}
