// Loaded through `import()`: jszip stays out of the first screen's script.
export { writeSignFile } from './writeSignFile';
