import { useCallback, useState } from 'react';
import type { Logo } from '../../types/logo';
import { Grid } from '../common';
import { LogoCard } from './LogoCard';
import { LogoMenu, type LogoTask } from './LogoMenu';

const MIN_CARD_WIDTH = 170;

interface Props {
  logos: Logo[];
  listing: string;
  /** Without it, a tap opens the logo's menu. */
  onPick?(logo: Logo): void;
}

export function LogoGrid({ logos, listing, onPick }: Props) {
  const [task, setTask] = useState<LogoTask>();
  const openMenu = useCallback(
    (logo: Logo) => setTask({ logo, step: 'menu' }),
    [],
  );
  return (
    <>
      <Grid
        items={logos}
        listing={listing}
        minCellWidth={MIN_CARD_WIDTH}
        renderCell={logo => (
          <LogoCard
            logo={logo}
            onPress={onPick ?? openMenu}
            onMore={openMenu}
          />
        )}
      />
      {task && <LogoMenu {...task} onChange={setTask} />}
    </>
  );
}
