// Loaded through `import()`: jszip stays out of the first screen's script.
export { readSignFile } from './readSignFile';
export { writeSignFile } from './writeSignFile';
