import { AppIdentity } from '../../components/about/AppIdentity';
import { LicencesRow } from '../../components/about/LicencesRow';
import {
  Card,
  Form,
  Header,
  Row,
  Screen,
  Section,
  useGoBack,
} from '../../components/common';
import { FONT_CREDITS } from '../../constants/fontCredits';

export function AboutScreen() {
  return (
    <Screen>
      <Header title="About" onBack={useGoBack()} />
      <Form>
        <AppIdentity />
        <Card>
          <LicencesRow />
        </Card>
        <Section title="Fonts">
          <Card>
            {FONT_CREDITS.map(({ name, copyright, licence }) => (
              <Row
                key={name}
                label={name}
                detail={`${copyright}\n${licence}`}
              />
            ))}
          </Card>
        </Section>
      </Form>
    </Screen>
  );
}
