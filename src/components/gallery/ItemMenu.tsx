import { useNavigation } from '@react-navigation/native';
import { isDeck, type GalleryItem } from '../../store/gallery';
import { useAppDispatch } from '../../store/hooks';
import { duplicateDeck, renameDeck } from '../../store/thunks/decks';
import { problemShown } from '../../store/thunks/notices';
import { shareSignFile } from '../../store/thunks/shareSignFile';
import { duplicateSign } from '../../store/thunks/signs';
import type { ItemRef } from '../../types/routes';
import { ActionMenu, PromptSheet } from '../common';
import { DeleteItemsSheet } from './DeleteItemsSheet';
import { RenameSignSheet } from './RenameSignSheet';

export interface OpenMenu {
  item: GalleryItem;
  step: 'choose' | 'rename' | 'delete';
}

interface Props extends OpenMenu {
  onChange(menu: OpenMenu | undefined): void;
}

/** A card's menu, and the sheets it leads to. */
export function ItemMenu({ item, step, onChange }: Props) {
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  const close = () => onChange(undefined);
  const ref: ItemRef = { kind: isDeck(item) ? 'deck' : 'sign', id: item.id };

  if (step === 'delete') {
    return <DeleteItemsSheet items={[item]} onClose={close} />;
  }
  if (step === 'rename') {
    return isDeck(item) ? (
      <PromptSheet
        title="Rename"
        label="Title"
        initialValue={item.title}
        onSubmit={title => dispatch(renameDeck(item.id, title))}
        onClose={close}
      />
    ) : (
      <RenameSignSheet sign={item} onClose={close} />
    );
  }

  const duplicate = () =>
    dispatch(isDeck(item) ? duplicateDeck(item) : duplicateSign(item));
  const share = () =>
    dispatch(shareSignFile(ref)).catch((error: unknown) =>
      dispatch(problemShown(error, "The sign file couldn't be shared.")),
    );
  const rename = () => onChange({ item, step: 'rename' });
  const remove = () => onChange({ item, step: 'delete' });
  const openExport = () => navigate('Export', ref);

  return (
    <ActionMenu
      title={item.title}
      onClose={close}
      actions={[
        { label: 'Duplicate', icon: 'copy-outline', run: duplicate },
        { label: 'Rename', icon: 'pencil-outline', run: rename },
        { label: 'Share', icon: 'share-social-outline', run: share },
        { label: 'Export', icon: 'print-outline', run: openExport },
        {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          run: remove,
        },
      ]}
    />
  );
}
