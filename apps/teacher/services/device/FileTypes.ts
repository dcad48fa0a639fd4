export interface PickedFile {
  /** Known before it is read. */
  size: number;
  read: () => Promise<ArrayBuffer>;
}

export interface MadeFile {
  name: string;
  type: string;
  bytes: ArrayBuffer;
}
