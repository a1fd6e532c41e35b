import { useMemo, useState } from 'react';
import { fold, matcherFor } from '../../sign/search';
import { useAppSelector } from '../../store/hooks';
import { selectFolderNames } from '../../store/slices/logoFoldersSlice';
import { selectNewestLogos } from '../../store/slices/logosSlice';

/** The logos of the chosen folder whose name or folder matches the search. */
export function useLogoFilter() {
  const all = useAppSelector(selectNewestLogos);
  const folders = useAppSelector(selectFolderNames);
  const [query, setQuery] = useState('');
  const [folder, setFolder] = useState<string | null>(null);
  if (folder !== null && !folders.includes(folder)) setFolder(null);

  const logos = useMemo(() => {
    const matches = matcherFor(query);
    return all
      .filter(logo => folder === null || logo.folder === folder)
      .filter(logo => matches(fold(`${logo.name} ${logo.folder ?? ''}`)));
  }, [all, folder, query]);

  const isLibraryEmpty = all.length === 0 && folders.length === 0;
  // A new logo comes first, so the grid returns to the top for it too.
  const listing = [query, folder, all[0]?.id].join('\n');
  return { logos, listing, isLibraryEmpty, query, setQuery, folder, setFolder };
}
