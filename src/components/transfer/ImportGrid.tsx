import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type {
  PackedLogo,
  SignFileContents,
} from '../../formats/signFile/contents';
import { SPACE, themedStyles } from '../../theme';
import type { Logo } from '../../types/logo';
import type { Sign } from '../../types/sign';
import {
  Card,
  countOf,
  Grid,
  ServicesContext,
  Text,
  useServices,
} from '../common';
import { LogoTile } from '../logos/LogoTile';
import { SignThumbnail } from '../sign';

const MIN_CELL_WIDTH = 160;
const PICTURE_RATIO = 9 / 16;

interface Item {
  id: string;
  title: string;
  caption: string;
  sign?: Sign;
  logo?: Logo;
}

const byId = <T extends { id: string }>(items: T[]) =>
  Object.fromEntries(items.map(item => [item.id, item]));

function itemsOf({ signs, decks, logos }: SignFileContents): Item[] {
  const signsById = byId(signs);
  return [
    ...decks.map(({ id, title, signIds }) => ({
      id,
      title,
      caption: `Deck of ${countOf(signIds.length, 'sign')}`,
      sign: signsById[signIds[0] ?? ''],
    })),
    ...signs.map(sign => ({
      id: sign.id,
      title: sign.title,
      caption: 'Sign',
      sign,
    })),
    ...logos.map(logo => ({
      id: logo.id,
      title: logo.name,
      caption: 'Logo',
      logo,
    })),
  ];
}

/** Lets the logos of a file be drawn from memory, before any is saved. */
function UnsavedLogos(props: { logos: PackedLogo[]; children: ReactNode }) {
  const { logos, children } = props;
  const services = useServices();
  const withLogos = useMemo(() => {
    async function uri(path: string) {
      const { strFromU8 } = await import('fflate');
      const logo = logos.find(({ fileUri }) => fileUri === path);
      if (!logo) return services.files.uri(path);
      return `data:image/png;base64,${btoa(strFromU8(logo.png, true))}`;
    }
    return { ...services, files: { ...services.files, uri } };
  }, [services, logos]);
  return <ServicesContext value={withLogos}>{children}</ServicesContext>;
}

export function ImportGrid({ contents }: { contents: SignFileContents }) {
  const styles = useStyles();
  const items = useMemo(() => itemsOf(contents), [contents]);
  const logos = useMemo(() => byId(contents.logos), [contents]);

  function renderCell({ title, caption, sign, logo }: Item, cellWidth: number) {
    // Inside the card's border.
    const size = { width: cellWidth - 2, height: cellWidth * PICTURE_RATIO };
    return (
      <Card accessible tabIndex={0}>
        <View style={[styles.blank, size]}>
          {sign && <SignThumbnail sign={sign} logos={logos} {...size} />}
          {logo && <LogoTile logo={logo} style={styles.logo} />}
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {caption}
          </Text>
        </View>
      </Card>
    );
  }

  return (
    <UnsavedLogos logos={contents.logos}>
      <Grid
        items={items}
        minCellWidth={MIN_CELL_WIDTH}
        renderCell={renderCell}
      />
    </UnsavedLogos>
  );
}

const useStyles = themedStyles(palette => ({
  blank: { backgroundColor: palette.raised },
  logo: { flex: 1, padding: SPACE.s },
  words: { gap: 2, padding: SPACE.m },
}));
