import { useAppDispatch } from '../../store/hooks';
import { editLogo } from '../../store/thunks/logos';
import { problemShown } from '../../store/thunks/notices';
import { shareSignFile } from '../../store/thunks/shareSignFile';
import type { Logo } from '../../types/logo';
import { ActionMenu, PromptSheet } from '../common';
import { DeleteLogoSheet } from './DeleteLogoSheet';
import { FolderNameSheet } from './FolderNameSheet';
import { MoveLogoSheet } from './MoveLogoSheet';

export interface LogoTask {
  logo: Logo;
  step: 'menu' | 'rename' | 'move' | 'newFolder' | 'delete';
}

interface Props extends LogoTask {
  onChange(next: LogoTask | undefined): void;
}

/** A logo's menu, and the sheets that it leads to. */
export function LogoMenu({ logo, step, onChange }: Props) {
  const dispatch = useAppDispatch();
  const close = () => onChange(undefined);
  const goTo = (next: LogoTask['step']) => () => onChange({ logo, step: next });
  const move = (folder: string | null) =>
    dispatch(editLogo(logo.id, { folder }));
  const share = () =>
    dispatch(shareSignFile({ kind: 'logo', id: logo.id })).catch(error =>
      dispatch(problemShown(error, "The logo couldn't be shared.")),
    );

  switch (step) {
    case 'menu':
      return (
        <ActionMenu
          title={logo.name}
          actions={[
            { label: 'Rename', icon: 'pencil-outline', run: goTo('rename') },
            {
              label: 'Move to folder',
              icon: 'folder-outline',
              detail: logo.folder ? `Now in ${logo.folder}` : undefined,
              run: goTo('move'),
            },
            { label: 'Share', icon: 'share-outline', run: share },
            {
              label: 'Delete',
              icon: 'trash-outline',
              isDestructive: true,
              run: goTo('delete'),
            },
          ]}
          onClose={close}
        />
      );
    case 'rename':
      return (
        <PromptSheet
          title="Rename logo"
          label="Logo name"
          initialValue={logo.name}
          onSubmit={name => dispatch(editLogo(logo.id, { name }))}
          onClose={close}
        />
      );
    case 'move':
      return (
        <MoveLogoSheet
          logo={logo}
          onMove={move}
          onNewFolder={goTo('newFolder')}
          onClose={close}
        />
      );
    case 'newFolder':
      return <FolderNameSheet onNamed={move} onClose={close} />;
    case 'delete':
      return <DeleteLogoSheet logo={logo} onClose={close} />;
  }
}
