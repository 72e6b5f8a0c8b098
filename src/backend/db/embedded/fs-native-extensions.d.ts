declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on an open file, or says that someone else holds it. */
  export function tryLock(descriptor: number): boolean;
}
