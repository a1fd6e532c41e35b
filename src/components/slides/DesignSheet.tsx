import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { designOf, drawsName, newSign, type Design } from '../../sign/newSign';
import { TEMPLATES } from '../../sign/templates';
import { useAppSelector } from '../../store/hooks';
import { selectSigns } from '../../store/slices/signsSlice';
import type { Sign } from '../../types/sign';
import { Grid, Sheet } from '../common';
import { LogoLibrary } from '../logos/LogoLibrary';
import { SignTile, TILE_WIDTH } from './SignTile';

const TEMPLATE_SIGNS = TEMPLATES.map(({ id, label }) =>
  newSign(id, '', {
    templateId: id,
    title: label,
    renamed: true,
    nameText: 'Name',
  }),
).filter(drawsName);

const lookOf = (sign: Sign) =>
  JSON.stringify(designOf(sign), (key, value) => (key === 'id' ? '' : value));

/** The templates, then the newest sign of each different design. */
const selectDesigns = createSelector([selectSigns], signs => {
  const newestFirst = signs
    .filter(drawsName)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
  const byLook = new Map<string, Sign>();
  for (const sign of [...TEMPLATE_SIGNS, ...newestFirst]) {
    const look = lookOf(sign);
    if (!byLook.has(look)) byLook.set(look, sign);
  }
  return [...byLook.values()];
});

interface Props {
  onPick(design: Design): void;
  onClose(): void;
}

/** Chooses how new name signs look: as a template, or as an existing sign. */
export function DesignSheet({ onPick, onClose }: Props) {
  const designs = useAppSelector(selectDesigns);
  const [awaitingLogo, setAwaitingLogo] = useState<Design>();

  function choose(design: Design) {
    if (design.templateId === 'nameLogo' && design.logoIds.length === 0) {
      return setAwaitingLogo(design);
    }
    onClose();
    onPick(design);
  }

  return (
    <Sheet
      tall
      title={awaitingLogo ? 'Choose logo' : 'Choose design'}
      onClose={onClose}
    >
      {awaitingLogo ? (
        <LogoLibrary
          onPick={logo => choose({ ...awaitingLogo, logoIds: [logo.id] })}
        />
      ) : (
        <Grid
          items={designs}
          minCellWidth={TILE_WIDTH}
          renderCell={(sign, width) => (
            <SignTile
              sign={sign}
              width={width}
              onPress={() => choose(designOf(sign))}
            />
          )}
        />
      )}
    </Sheet>
  );
}
