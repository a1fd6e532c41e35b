import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { logoIdsOf } from '../../sign/newSign';
import { logoSlotCount } from '../../sign/templates';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLogo } from '../../store/slices/logosSlice';
import { editSign } from '../../store/thunks/signs';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme';
import type { Sign } from '../../types/sign';
import {
  Card,
  IconButton,
  IconTile,
  Section,
  SwitchRow,
  Text,
  Touchable,
} from '../common';
import { LogoTile } from './LogoTile';

function LogoSlot({ sign, slot }: { sign: Sign; slot: number }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const logoId = sign.logoIds[slot] ?? '';
  const logo = useAppSelector(state => selectLogo(state, logoId));

  function remove() {
    const logoIds = sign.logoIds.filter((_, index) => index !== slot);
    dispatch(editSign(sign.id, { logoIds }));
  }

  return (
    <View style={styles.slot}>
      <Touchable
        aria-label={logo ? `Change logo: ${logo.name}` : 'Choose logo'}
        style={styles.choose}
        onPress={() =>
          navigation.navigate('LogoPicker', { signId: sign.id, slot })
        }
      >
        {logo ? (
          <LogoTile logo={logo} style={styles.tile} />
        ) : (
          <IconTile name="image-outline" size={TOUCH_TARGET} />
        )}
        <Text
          variant="strong"
          tone={logo ? 'text' : 'primary'}
          numberOfLines={1}
          style={styles.name}
        >
          {logo?.name ?? 'Choose logo'}
        </Text>
      </Touchable>
      {logo && (
        <IconButton
          label={`Remove logo: ${logo.name}`}
          icon="close"
          onPress={remove}
        />
      )}
    </View>
  );
}

/** The sign's logos and their light plate. Nothing, if its design has none. */
export function LogoSlots({ sign }: { sign: Sign }) {
  const dispatch = useAppDispatch();
  const count = logoSlotCount(sign);
  const hasLogo = logoIdsOf(sign).length > 0;
  if (count === 0 && !hasLogo) return null;
  return (
    <Section title={count > 1 ? 'Logos' : 'Logo'}>
      <Card>
        {Array.from({ length: count }, (_, slot) => (
          <LogoSlot key={slot} sign={sign} slot={slot} />
        ))}
        {hasLogo && (
          <SwitchRow
            label="Light plate"
            detail="Lets a dark logo show on a dark sign"
            value={sign.logoPlate}
            onChange={logoPlate => dispatch(editSign(sign.id, { logoPlate }))}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
  choose: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.xs,
    paddingLeft: SPACE.s,
    borderRadius: RADIUS.control,
  },
  tile: {
    width: 1.5 * TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 6,
    borderRadius: RADIUS.control,
  },
  name: { flex: 1 },
});
