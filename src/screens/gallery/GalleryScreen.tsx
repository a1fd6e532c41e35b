import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  FloatingButton,
  Grid,
  Header,
  IconButton,
  Screen,
  useSelectorWhileFocused,
} from '../../components/common';
import { GalleryCard } from '../../components/gallery/GalleryCard';
import { GalleryTools } from '../../components/gallery/GalleryTools';
import { ItemMenu, type OpenMenu } from '../../components/gallery/ItemMenu';
import { NothingListed } from '../../components/gallery/NothingListed';
import { SelectionHeader } from '../../components/gallery/SelectionHeader';
import { UnreadableRecords } from '../../components/gallery/UnreadableRecords';
import { useSelection } from '../../components/gallery/useSelection';
import { useOpenFile } from '../../components/transfer/useOpenFile';
import {
  selectGalleryItems,
  selectIsGalleryEmpty,
  type GalleryFilter,
  type GalleryItem,
} from '../../store/gallery';
import { useLayout } from '../../theme';

export function GalleryScreen() {
  const { navigate } = useNavigation();
  const { isWide } = useLayout();
  const openFile = useOpenFile();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<GalleryFilter>('all');
  const [menu, setMenu] = useState<OpenMenu>();
  const { ticked, setTicked, toggle } = useSelection();
  const isEmpty = useSelectorWhileFocused(selectIsGalleryEmpty);
  const items = useSelectorWhileFocused(state =>
    selectGalleryItems(state, query, filter),
  );
  const openMenu = useCallback(
    (item: GalleryItem) => setMenu({ item, step: 'choose' }),
    [],
  );

  // The search and filter go with the last item, or they would hide the next.
  if (isEmpty && (query !== '' || filter !== 'all')) {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen inTabs>
      {ticked ? (
        <SelectionHeader listed={items} ticked={ticked} onChange={setTicked} />
      ) : (
        <Header title="Hailcard">
          <IconButton
            label="Open file"
            icon="folder-open-outline"
            onPress={openFile}
          />
          {!isEmpty && (
            <IconButton
              label="Select"
              icon="checkmark-circle-outline"
              onPress={() => setTicked(new Set())}
            />
          )}
        </Header>
      )}
      <UnreadableRecords />
      {!isEmpty && (
        <GalleryTools
          query={query}
          filter={filter}
          isSelecting={ticked !== undefined}
          onQuery={setQuery}
          onFilter={setFilter}
        />
      )}
      {items.length === 0 ? (
        <NothingListed query={query} filter={filter} />
      ) : (
        <Grid
          items={items}
          listing={`${filter} ${query}`}
          minCellWidth={isWide ? 240 : 160}
          renderCell={(item, width) => (
            <GalleryCard
              item={item}
              width={width}
              isSelected={ticked?.has(item.id)}
              onToggle={toggle}
              onMenu={openMenu}
            />
          )}
        />
      )}
      {!ticked && (
        <FloatingButton
          label="New"
          icon="add"
          onPress={() => navigate('TemplatePicker')}
        />
      )}
      {menu && <ItemMenu {...menu} onChange={setMenu} />}
    </Screen>
  );
}
