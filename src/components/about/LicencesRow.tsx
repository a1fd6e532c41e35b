import { useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { problemShown } from '../../store/thunks/notices';
import { Icon, Row } from '../common';
import { LicencesSheet, type Licence } from './LicencesSheet';

async function loadLicences(): Promise<Licence[]> {
  const { default: groups } = await import('../../assets/licences.json');
  return groups
    .flatMap(({ names, text }) => names.map(name => ({ name, text })))
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function LicencesRow() {
  const dispatch = useAppDispatch();
  const [licences, setLicences] = useState<Licence[]>();
  const open = () =>
    loadLicences().then(setLicences, error =>
      dispatch(
        problemShown(error, "The licences couldn't be opened. Try again."),
      ),
    );
  return (
    <>
      <Row
        label="Licences"
        detail="Full texts for the fonts and libraries"
        icon="document-text-outline"
        onPress={open}
      >
        <Icon name="chevron-forward" tone="muted" />
      </Row>
      {licences && (
        <LicencesSheet
          licences={licences}
          onClose={() => setLicences(undefined)}
        />
      )}
    </>
  );
}
