const OFL = 'SIL Open Font License 1.1';

const byAuthors = (name: string, year: string, licence = OFL) => ({
  name,
  copyright: `© ${year} The ${name} Project Authors`,
  licence,
});

export const FONT_CREDITS = [
  byAuthors('Inter', '2016'),
  { ...byAuthors('Roboto', '2011'), name: 'Roboto Condensed' },
  byAuthors('Lora', '2011'),
  byAuthors('Roboto Slab', '2018', 'Apache License 2.0'),
  byAuthors('Nunito', '2014'),
  byAuthors('Dancing Script', '2016'),
  { ...byAuthors('Noto', '2022–2025'), name: 'Noto Sans' },
  {
    name: 'Noto Sans JP, SC and KR',
    copyright: '© 2014–2021 Adobe',
    licence: OFL,
  },
  {
    name: 'Twemoji Mozilla',
    copyright:
      'Art by Twemoji (twitter.github.io/twemoji). Font built by Tilman Vatteroth, with its sequence table changed for Hailcard',
    licence: `CC BY 4.0 for the art, ${OFL} for the font`,
  },
];
