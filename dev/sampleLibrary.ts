import type { Services } from '../src/services';
import { LOGO_FOLDER } from '../src/services/files';
import { newId, now } from '../src/services/ids';
import { Library } from '../src/services/library/Library';
import { LOOKS } from '../src/sign/looks';
import { newSign } from '../src/sign/newSign';
import type { Logo } from '../src/types/logo';
import type { SignChanges } from '../src/types/sign';

const LOGO = { id: 'sample-logo', width: 900, height: 240 };
const DECK_ID = 'sample-deck';
const BRANDED: SignChanges = { templateId: 'nameLogo', logoIds: [LOGO.id] };

const GUESTS: SignChanges[] = [
  { nameText: 'Ana Silva', detailText: 'Flight TP 1353' },
  { nameText: 'Ben Okoro', titleLang: 'en', titleText: 'Dr.', ...BRANDED },
  { nameText: '髙橋 花子', titleLang: 'ja', titleText: '様' },
  { nameText: 'Jörg Müller', titleLang: 'de', titleText: 'Herr' },
  { nameText: 'ليلى حداد' },
  { nameText: 'Welcome home 🎉', fontFamily: 'Nunito' },
];
const PANEL = ['Cho Min', 'Priya Raman', 'Siobhan Walsh'];

async function drawLogo(): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(LOGO.width, LOGO.height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('No canvas to draw the sample logo on.');
  pen.fillStyle = pen.strokeStyle = '#10b981';
  pen.lineWidth = 44;
  pen.arc(120, 120, 92, 0, 2 * Math.PI);
  pen.stroke();
  pen.font = 'bold 160px sans-serif';
  pen.fillText('Borealis', 270, 178, 625);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

/** Adds invented guests, a logo and a deck. Running it again resets them. */
export async function addSampleLibrary(services: Services): Promise<void> {
  const createdAt = now();
  const guests = GUESTS.map((guest, index) => {
    const look = LOOKS[index];
    const colours = look && {
      background: look.background,
      textColour: look.textColour,
    };
    return newSign(`sample-${index}`, createdAt, { ...guest, ...colours });
  });
  const panel = PANEL.map((nameText, index) =>
    newSign(`${DECK_ID}-${index}`, createdAt, {
      ...BRANDED,
      nameText,
      madeForDeckId: DECK_ID,
    }),
  );
  const deck = {
    id: DECK_ID,
    title: 'Morning panel',
    signIds: panel.map(sign => sign.id),
    createdAt,
    updatedAt: createdAt,
  };
  const logo: Logo = {
    ...LOGO,
    name: 'Borealis',
    folder: null,
    fileUri: `${LOGO_FOLDER}/${newId()}.png`,
    source: 'files',
    createdAt,
  };
  await new Library(services, () => undefined).add(
    { signs: [...guests, ...panel], decks: [deck], logos: [logo] },
    [{ path: logo.fileUri, bytes: await drawLogo() }],
  );
}
