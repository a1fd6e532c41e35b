import { memo } from 'react';
import { View } from 'react-native';
import type { LogoItem, Scene, SceneItem } from '../../types/scene';
import { LogoImage } from '../logos/LogoImage';
import { Drawing, type DrawnItem } from './Drawing';

/** Gathers the text and shapes between logos, to share one drawing. */
function sheetsOf(items: SceneItem[]) {
  const sheets: (LogoItem | DrawnItem[])[] = [];
  for (const item of items) {
    const last = sheets.at(-1);
    if (item.kind === 'logo') sheets.push(item);
    else if (Array.isArray(last)) last.push(item);
    else sheets.push([item]);
  }
  return sheets;
}

interface Props {
  scene: Scene;
  /** Scales the scene to this width. */
  width?: number;
  /** Called for each logo layer, on iOS possibly more than once. */
  onLogoLoad?(layerId: string): void;
  onLogoError?(layerId: string): void;
}

export const SceneView = memo(function SceneView({
  scene,
  width = scene.width,
  onLogoLoad,
  onLogoError,
}: Props) {
  const scale = width / scene.width;
  return (
    <View
      accessible
      role="img"
      aria-label={scene.label}
      style={{
        width,
        height: scene.height * scale,
        backgroundColor: scene.background,
        overflow: 'hidden',
      }}
    >
      {scale > 0 &&
        sheetsOf(scene.items).map((sheet, index) =>
          Array.isArray(sheet) ? (
            <Drawing key={index} items={sheet} scale={scale} />
          ) : (
            <LogoImage
              key={index}
              path={sheet.path}
              onLoad={() => onLogoLoad?.(sheet.layerId)}
              onError={() => onLogoError?.(sheet.layerId)}
              style={{
                position: 'absolute',
                left: sheet.box.x * scale,
                top: sheet.box.y * scale,
                width: sheet.box.width * scale,
                height: sheet.box.height * scale,
              }}
            />
          ),
        )}
    </View>
  );
});
