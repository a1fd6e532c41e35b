import { logoIdsOf } from '../../sign/newSign';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSigns } from '../../store/slices/signsSlice';
import { deleteItems } from '../../store/thunks/deleteItems';
import type { Logo } from '../../types/logo';
import { ConfirmSheet, countOf } from '../common';

interface Props {
  logo: Logo;
  onClose(): void;
}

const warningFor = (uses: number) =>
  uses === 0
    ? 'No sign uses this logo.'
    : `This logo is used by ${countOf(uses, 'sign')}, and will be removed from ${uses === 1 ? 'it' : 'them'}.`;

export function DeleteLogoSheet({ logo, onClose }: Props) {
  const dispatch = useAppDispatch();
  const signs = useAppSelector(selectSigns);
  const uses = signs.filter(sign => logoIdsOf(sign).includes(logo.id)).length;
  return (
    <ConfirmSheet
      title={`Delete “${logo.name}”?`}
      message={warningFor(uses)}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => dispatch(deleteItems({ logos: [logo.id] }))}
      onClose={onClose}
    />
  );
}
