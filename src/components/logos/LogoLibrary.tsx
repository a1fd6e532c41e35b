import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { noticeShown } from '../../store/slices/noticeSlice';
import { SPACE } from '../../theme';
import type { Logo } from '../../types/logo';
import { FloatingButton, SearchField } from '../common';
import { FolderChips } from './FolderChips';
import { ImportSheet } from './ImportSheet';
import { ImportStatus } from './ImportStatus';
import { LinkSheet } from './LinkSheet';
import { LogoGrid } from './LogoGrid';
import { NoLogos } from './NoLogos';
import { useLogoFilter } from './useLogoFilter';
import { useLogoImport } from './useLogoImport';

interface Props {
  /** Turns on picking mode: it gets the logo that is tapped or imported. */
  onPick?(logo: Logo): void;
}

export function LogoLibrary({ onPick }: Props) {
  const dispatch = useAppDispatch();
  const { logos, listing, isLibraryEmpty, query, setQuery, folder, setFolder } =
    useLogoFilter();
  const [sheet, setSheet] = useState<'sources' | 'link'>();
  const close = () => setSheet(undefined);

  const showImported = useCallback(
    (logo: Logo) => {
      setQuery('');
      // A drop or a paste has answered that sheet's question.
      setSheet(open => (open === 'sources' ? undefined : open));
      dispatch(noticeShown({ text: `Added “${logo.name}”` }));
    },
    [dispatch, setQuery],
  );
  const { importImage, ...status } = useLogoImport(
    folder,
    onPick ?? showImported,
  );

  function openSources() {
    status.dismiss();
    setSheet('sources');
  }

  return (
    <View style={styles.library}>
      <View style={styles.top}>
        {(!isLibraryEmpty || query !== '') && (
          <>
            <SearchField
              placeholder="Search logos"
              value={query}
              onChangeText={setQuery}
            />
            <FolderChips folder={folder} onChange={setFolder} />
          </>
        )}
        <ImportStatus {...status} />
      </View>
      {logos.length > 0 ? (
        <>
          <LogoGrid logos={logos} listing={listing} onPick={onPick} />
          <FloatingButton label="Import" icon="add" onPress={openSources} />
        </>
      ) : (
        <NoLogos
          reason={query ? 'search' : folder ? 'folder' : 'library'}
          onImport={openSources}
        />
      )}
      {sheet === 'sources' && (
        <ImportSheet
          importImage={importImage}
          onLink={() => setSheet('link')}
          onClose={close}
        />
      )}
      {sheet === 'link' && (
        <LinkSheet importImage={importImage} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  library: { flex: 1 },
  top: { gap: SPACE.s, paddingHorizontal: SPACE.page, paddingBottom: SPACE.xs },
});
