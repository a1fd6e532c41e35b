import { withoutLayer } from '../../src/sign/layerEdits';
import { selectSign } from '../../src/store/slices/signsSlice';
import { deleteItems } from '../../src/store/thunks/deleteItems';
import {
  editAsStep,
  setLayerLogo,
  takeStep,
} from '../../src/store/thunks/layers';
import { prepareScenes } from '../../src/store/thunks/scenes';
import { aLogo, aSign } from '../support/records';
import { aDevice } from '../transfer/support';

async function openSign(fields = {}) {
  const { dispatch, getState } = await aDevice({
    signs: [aSign('s', fields)],
    logos: ['a', 'b'].map(id => aLogo(id, { width: 2, height: 2 })),
  });
  return {
    dispatch,
    sign: () => selectSign(getState(), 's'),
    edit: (...step) => dispatch(editAsStep('s', ...step)),
    undo: () => dispatch(takeStep('s', 'undo')),
    redo: () => dispatch(takeStep('s', 'redo')),
  };
}

beforeEach(() => jest.useFakeTimers());

test('the last 50 steps can be undone and redone', async () => {
  const { sign, edit, undo, redo } = await openSign();
  for (let step = 1; step <= 52; step++) edit({ nameText: `${step}` });
  for (let step = 0; step < 60; step++) undo();
  expect(sign()).toMatchObject({ nameText: '2', title: '2' });
  for (let step = 0; step < 60; step++) redo();
  expect(sign().nameText).toBe('52');
});

test('a burst of typing is one step, and a pause starts another', async () => {
  const { sign, edit, undo } = await openSign();
  for (const nameText of ['A', 'An', 'Ana', 'Ana S', 'Ana Si']) {
    edit({ nameText }, 'name');
    jest.advanceTimersByTime(nameText === 'Ana' ? 1000 : 900);
  }
  undo();
  expect(sign().nameText).toBe('Ana');
  undo();
  expect(sign().nameText).toBe('');
});

test('an edit ends the redo, unless it changes nothing', async () => {
  const { sign, edit, undo, redo } = await openSign();
  edit({ background: '#111111' });
  undo();
  edit({ background: '#000000' });
  redo();
  expect(sign().background).toBe('#111111');
  undo();
  edit({ nameText: 'Ana' });
  redo();
  expect(sign().background).toBe('#000000');
});

test('a new logo layer freezes the template, and undo thaws it', async () => {
  const { dispatch, sign, undo } = await openSign({ nameText: 'Ana' });
  await dispatch(setLayerLogo('s', 'new', 'a'));
  expect(sign()).toMatchObject({
    templateId: 'custom',
    layers: [
      { role: 'name', text: '' },
      { id: 'new', kind: 'logo', logoId: 'a' },
    ],
  });
  undo();
  expect(sign()).toMatchObject({ templateId: 'name', layers: [] });
});

test('neither undo nor redo brings back a deleted logo', async () => {
  const { dispatch, sign, undo, redo } = await openSign({
    templateId: 'nameLogo',
    logoIds: ['a'],
  });
  await dispatch(setLayerLogo('s', 'new', 'a'));
  await dispatch(setLayerLogo('s', 'new', 'b'));
  await dispatch(setLayerLogo('s', 'logo1', 'b'));
  await dispatch(deleteItems({ logos: ['a'] }));
  for (const step of [undo, undo, undo, redo, redo, redo]) {
    step();
    expect(JSON.stringify(sign())).not.toContain('"a"');
  }
  expect(sign().logoIds).toEqual(['b']);
  expect(sign().layers.at(-1).logoId).toBe('b');
});

test.each([
  ['logo1', { logoIds: ['b'] }, ['detail', 'logo1']],
  ['logo2', { logoIds: ['a'] }, ['detail', 'logo1']],
  ['detail', { detailText: '' }, ['logo1', 'logo2']],
])(
  'deleting the %s layer takes its content along',
  async (role, fields, roles) => {
    const { dispatch, sign } = await openSign({
      templateId: 'twoLogos',
      logoIds: ['a', 'b'],
      detailText: 'Acme',
    });
    const layers = (await dispatch(prepareScenes([sign()]))).layersOf(sign());
    const changes = withoutLayer(
      sign(),
      layers,
      layers.find(layer => layer.role === role),
    );
    expect(changes).toMatchObject(fields);
    expect(changes.layers.map(layer => layer.role)).toEqual(roles);
  },
);
