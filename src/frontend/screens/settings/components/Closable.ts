/** A sheet that is mounted only while it is open, so that its form starts fresh each time. */
export interface Closable {
  onClose: () => void;
}
