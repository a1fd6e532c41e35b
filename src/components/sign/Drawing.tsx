import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { union } from '../../sign/boxes';
import { outlinesOf } from '../../sign/outlines';
import type { ShapeItem, TextItem } from '../../types/scene';

export type DrawnItem = TextItem | ShapeItem;

function Letters({ item }: { item: TextItem }) {
  const glyphs = item.lines.flatMap(line => line.glyphs);
  return outlinesOf(glyphs, item.colour).map((outline, index) => (
    <Path key={index} {...outline} />
  ));
}

function Shape({
  item: { shape, box, colour, cornerRadius },
}: {
  item: ShapeItem;
}) {
  if (shape === 'rectangle') {
    return <Rect {...box} rx={cornerRadius} fill={colour} />;
  }
  const [rx, ry] = [box.width / 2, box.height / 2];
  return (
    <Ellipse cx={box.x + rx} cy={box.y + ry} rx={rx} ry={ry} fill={colour} />
  );
}

const boxesOf = (item: DrawnItem) =>
  item.kind === 'text' ? item.lines.map(line => line.ink) : [item.box];

interface Props {
  items: DrawnItem[];
  scale: number;
}

/** Text and shapes, in an Svg no larger than they are: Android makes it a bitmap. */
export function Drawing({ items, scale }: Props) {
  const ink = union(items.flatMap(boxesOf));
  const left = Math.floor(ink.x * scale) - 1;
  const top = Math.floor(ink.y * scale) - 1;
  const width = Math.ceil(ink.width * scale) + 3;
  const height = Math.ceil(ink.height * scale) + 3;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={[left, top, width, height].map(side => side / scale).join(' ')}
      style={{ position: 'absolute', left, top }}
    >
      {items.map((item, index) =>
        item.kind === 'text' ? (
          <Letters key={index} item={item} />
        ) : (
          <Shape key={index} item={item} />
        ),
      )}
    </Svg>
  );
}
