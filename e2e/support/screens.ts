import { fixtureBytes } from '../../test/support/fixtures';
import { aDeck, aLogo, aSign } from '../../test/support/records';
import { button, expect, field } from './app';
import { seedLibrary } from './library';
import { openFile } from './openFile';

/** Stores the records that the paths in `SCREENS` refer to. */
export function seedScreens(page, theme) {
  const logo = aLogo('ring', { folder: 'Clients' });
  const signs = [
    aSign('ana', {
      templateId: 'nameLogo',
      logoIds: [logo.id],
      nameText: 'Ana Silva',
      titleLang: 'en',
      titleText: 'Dr.',
      detailText: 'Flight TP 1353',
      background: '#0b1f4b',
    }),
    aSign('sabine', { nameText: 'Sabine Oberhausener-Wittgenstein' }),
    aSign('cho', { nameText: 'Cho Min', background: '#ffd60a' }),
  ];
  return seedLibrary(
    page,
    {
      signs,
      logos: [logo],
      decks: [aDeck('panel', ['ana', 'sabine'])],
      wordLists: [{ id: 'list', name: 'Airport', words: ['Runway', 'Pilot'] }],
      settings: [{ id: 'app', theme }],
    },
    { [logo.fileUri]: fixtureBytes('logos/ring-transparent.png') },
  );
}

/**
 * Every screen and sheet: its `path`, an optional `prepare` step, the `buttons`
 * that lead to it, and a `text` or accessible `label` that shows it has rendered.
 */
export const SCREENS = {
  Gallery: { path: '/', text: 'Morning panel' },
  'Next guest': {
    path: '/',
    prepare: page => field(page, 'Next guest').fill('Ben Okoro'),
    label: 'Change design',
  },
  'Select mode': { path: '/', buttons: ['Select'], text: '0 selected' },
  'Card menu': { path: '/', buttons: ['More for Cho Min'], text: 'Duplicate' },
  Rename: { path: '/', buttons: ['More for Cho Min', 'Rename'], text: 'Tags' },
  'Template picker': { path: '/new', text: 'Two logos' },
  'Quick editor': { path: '/signs/ana', text: 'Light plate' },
  Effects: { path: '/signs/ana', buttons: ['Effects'], text: 'Air horn' },
  'Custom editor': { path: '/signs/ana/custom', label: 'Add layer' },
  Display: { path: '/signs/ana/display', text: 'To leave' },
  'Logo picker': { path: '/signs/ana/logo', text: 'Ring' },
  Logos: { path: '/logos', text: 'Ring' },
  'Logo sources': { path: '/logos', buttons: ['Import'], text: 'Clipboard' },
  'Deck editor': { path: '/decks/panel', text: 'Dr. Ana Silva' },
  'Add sign': { path: '/decks/panel', buttons: ['Add sign'], text: 'New sign' },
  'Add names': {
    path: '/decks/panel/names',
    prepare: page =>
      field(page, 'Names').fill('Name\tCompany\nBen Okoro\tAcme\nAna Silva\t'),
    text: 'Add 1 sign',
  },
  Play: { path: '/decks/panel/play', text: '1 / 2' },
  'Sign export': { path: '/export/sign/ana', text: 'PNG picture' },
  'Deck export': {
    path: '/export/deck/panel',
    buttons: ['Tent card'],
    text: 'Page 1 of 2',
  },
  Import: {
    path: '/',
    prepare: page =>
      openFile(page, fixtureBytes('sign-files/deck-of-three.gbns')),
    text: '1 deck, 3 signs',
  },
  'PDF viewer': {
    path: '/',
    prepare: page => openFile(page, fixtureBytes('pdfs/four-colours.pdf')),
    text: '1 / 4',
  },
  'TV remote': { path: '/remote', text: 'No TV to control' },
  Banner: { path: '/banner', text: 'Direction' },
  Charades: { path: '/charades', text: 'Subjects' },
  'Charades round': { path: '/charades', buttons: ['Start'], text: 'Correct' },
  'Word lists': { path: '/charades/lists', text: '2 words' },
  'Word list editor': { path: '/charades/lists/list', text: 'List name' },
  Settings: { path: '/settings', text: 'Theme' },
  About: { path: '/about', text: 'Fonts' },
};

export async function openScreen(page, screen) {
  const { path, prepare, buttons = [], text, label } = screen;
  await page.goto(path);
  await prepare?.(page);
  for (const name of buttons) await button(page, name).last().click();
  const marker = text ? page.getByText(text) : page.getByLabel(label);
  await expect(marker.filter({ visible: true }).first()).toBeVisible();
}
