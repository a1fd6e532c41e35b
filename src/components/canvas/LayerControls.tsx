import { percentRange } from '../../sign/layerEdits';
import { ColourPicker } from '../colour/ColourPicker';
import { Button, Card, ChipChoice, Section, Stepper } from '../common';
import { AlignChips } from './AlignChips';
import { SHAPE_NAMES } from './layerNames';
import { TextControls } from './TextControls';
import type { LayerProps } from './useLayerEditor';

const SHAPES = (['rectangle', 'ellipse'] as const).map(value => ({
  value,
  label: SHAPE_NAMES[value],
}));

const PLACE_FIELDS = [
  ['x', 'From left'],
  ['y', 'From top'],
  ['w', 'Width'],
  ['h', 'Height'],
] as const;

function LogoControls({ editor, layer }: LayerProps) {
  return (
    <>
      <Button
        label="Choose logo"
        icon="image-outline"
        variant="secondary"
        onPress={() => editor.chooseLogo(layer.id)}
      />
      <AlignChips editor={editor} layer={layer} />
    </>
  );
}

function ShapeControls({ editor, layer }: LayerProps) {
  return (
    <ChipChoice
      label="Shape"
      options={SHAPES}
      value={layer.shape}
      onChange={shape => editor.put({ ...layer, shape })}
    />
  );
}

/** Does what a drag does, for exact work and for those who can't drag. */
function PlaceControls({ editor, layer }: LayerProps) {
  return (
    <Section title="Position and size">
      <Card>
        {PLACE_FIELDS.map(([field, label]) => {
          const percent = Math.round(100 * layer[field]);
          const { least, most } = percentRange(layer, field);
          return (
            <Stepper
              key={field}
              label={label}
              value={percent}
              min={least}
              max={Math.round(most)}
              unit="%"
              onChange={next => editor.nudge(layer, field, next - percent)}
            />
          );
        })}
      </Card>
    </Section>
  );
}

const BY_KIND = {
  text: TextControls,
  logo: LogoControls,
  shape: ShapeControls,
};

export function LayerControls(props: LayerProps) {
  const { editor, layer } = props;
  const KindControls = BY_KIND[layer.kind];
  return (
    <>
      <KindControls {...props} />
      {layer.kind !== 'logo' && (
        <ColourPicker
          label="Colour"
          value={layer.colour}
          onChange={colour => editor.put({ ...layer, colour })}
        />
      )}
      <PlaceControls {...props} />
    </>
  );
}
