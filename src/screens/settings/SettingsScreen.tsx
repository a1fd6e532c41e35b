import { useNavigation } from '@react-navigation/native';
import {
  Card,
  ChipChoice,
  Form,
  Header,
  Icon,
  Row,
  Screen,
  Section,
  Stepper,
  SwitchRow,
  type Option,
} from '../../components/common';
import { BackUpRow } from '../../components/settings/BackUpRow';
import { TITLE_LANGUAGES } from '../../sign/titleChoice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/slices/settingsSlice';
import { changeSettings } from '../../store/thunks/settings';
import type { Settings } from '../../types/settings';

const THEMES: Option<Settings['theme']>[] = [
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'system', label: 'System', icon: 'contrast-outline' },
];

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  const settings = useAppSelector(selectSettings);
  const bind = <Key extends keyof Settings>(key: Key) => ({
    value: settings[key],
    onChange: (value: Settings[Key]) =>
      dispatch(changeSettings({ [key]: value })),
  });

  return (
    <Screen inTabs>
      <Header title="Settings" />
      <Form>
        <Section title="Default title language">
          <ChipChoice
            label="Default title language"
            fills
            options={TITLE_LANGUAGES}
            {...bind('defaultTitleLang')}
          />
        </Section>
        <Section title="Theme">
          <ChipChoice label="Theme" fills options={THEMES} {...bind('theme')} />
        </Section>
        <Section title="While a sign is up">
          <Card>
            <SwitchRow
              label="Keep awake"
              detail="The screen never dims or locks"
              icon="eye-outline"
              {...bind('keepAwake')}
            />
            <SwitchRow
              label="Full brightness"
              detail="In the phone and tablet app"
              icon="sunny-outline"
              {...bind('fullBrightness')}
            />
          </Card>
        </Section>
        <Section title="Effects">
          <Card>
            <Stepper
              label="Effect volume"
              icon="volume-medium-outline"
              min={0}
              max={100}
              step={10}
              unit="%"
              value={Math.round(settings.volume * 100)}
              onChange={percent =>
                dispatch(changeSettings({ volume: percent / 100 }))
              }
            />
            <SwitchRow
              label="Strobe warning acknowledged"
              detail="Turn off to be warned again"
              icon="flash-outline"
              {...bind('strobeAcknowledged')}
            />
          </Card>
        </Section>
        <Section title="Hailcard">
          <Card>
            <BackUpRow />
            <Row
              label="About"
              detail="Version and licences"
              icon="information-circle-outline"
              onPress={() => navigate('About')}
            >
              <Icon name="chevron-forward" tone="muted" />
            </Row>
          </Card>
        </Section>
      </Form>
    </Screen>
  );
}
