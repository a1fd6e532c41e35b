export * from './FontFailure';
export * from './MissingCharacters';
export * from './SceneView';
export * from './SignPreview';
export * from './SignThumbnail';
export * from './SignView';
export * from './useLineSetter';
export * from './useScene';
