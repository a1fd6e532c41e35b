import { Header, Screen } from '../../components/common';
import { LogoLibrary } from '../../components/logos/LogoLibrary';

export function LogosScreen() {
  return (
    <Screen inTabs>
      <Header title="Logos" />
      <LogoLibrary />
    </Screen>
  );
}
