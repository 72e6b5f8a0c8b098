// Preloaded into a server under test: fsync fails once the file TEST_DISK_FAILED exists.
import fs from 'node:fs';

const { fsyncSync } = fs;
fs.fsyncSync = (descriptor) => {
  if (fs.existsSync(process.env.TEST_DISK_FAILED)) throw new Error('EIO');
  fsyncSync(descriptor);
};
