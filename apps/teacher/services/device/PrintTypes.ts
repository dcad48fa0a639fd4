export interface Printable {
  /** The file's name, without its ending. */
  name: string;
  html: string;
}
