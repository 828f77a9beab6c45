import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, spacing } from '../../constants/theme';
import {
  bottleMl,
  formatAmount,
  type WaterUnit,
} from '../../constants/wording';
import { useUser } from '../../contexts/UserContext';
import { useBottle } from '../../hooks/useBottle';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { CapsuleButton } from '../CapsuleButton';
import { Chip } from '../Chip';
import { Figure } from '../Figure';
import { GlassDisc } from '../GlassDisc';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

const SIZES = {
  oz: { step: 1, least: 4, most: 64, usual: [8, 16, 24, 32] },
  ml: { step: 10, least: 100, most: 2000, usual: [250, 500, 750, 1000] },
} as const;

function BottlePicker(): ReactElement {
  const { profile } = useUser();
  const bottle = useBottle();
  const { unit, size } = bottle;
  const { step, least, most, usual } = SIZES[unit];
  const choose = (chosen: number, inUnit: WaterUnit = unit): void =>
    void profile.update({ bottle: { unit: inUnit, size: chosen } });

  /** Keeps the bottle as near to its size as the other unit's steps allow. */
  function chooseUnit(other: WaterUnit): void {
    const scale = SIZES[other];
    const steps =
      bottleMl(bottle) / bottleMl({ unit: other, size: scale.step });
    const near = Math.round(steps) * scale.step;
    choose(Math.min(scale.most, Math.max(scale.least, near)), other);
  }

  return (
    <>
      <View style={[surfaces.row, styles.stepper]}>
        <GlassDisc
          repeatable
          icon="minus"
          label="Smaller"
          disabled={size <= least}
          onPress={() => choose(size - step)}
        />
        <View role="status" style={surfaces.rest}>
          <Figure
            centred
            value={size}
            unit={unit}
            size={48}
            color={hues.blue.vivid}
          />
        </View>
        <GlassDisc
          repeatable
          icon="plus"
          label="Larger"
          disabled={size >= most}
          onPress={() => choose(size + step)}
        />
      </View>
      <View role="radiogroup" aria-label="Usual sizes" style={styles.chips}>
        {usual.map(each => (
          <Chip
            key={each}
            label={String(each)}
            selected={each === size}
            onPress={() => choose(each)}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="Unit" style={styles.chips}>
        <Chip
          label="Ounces"
          selected={unit === 'oz'}
          onPress={() => chooseUnit('oz')}
        />
        <Chip
          label="Millilitres"
          selected={unit === 'ml'}
          onPress={() => chooseUnit('ml')}
        />
      </View>
    </>
  );
}

/** Sets what one tap of Add water counts. Each change is saved at once. */
export function BottleSheet({
  onClose,
  children,
}: {
  onClose(): void;
  /** A further button, under Done. */
  children?: ReactNode;
}): ReactElement {
  return (
    <Sheet
      label="Bottle size"
      onDismiss={onClose}
      buttons={
        <>
          <CapsuleButton label="Done" onPress={onClose} />
          {children}
        </>
      }
    >
      <Text role="heading" aria-level={2} style={[text.title, text.centred]}>
        Bottle size
      </Text>
      <BottlePicker />
    </Sheet>
  );
}

/** The bottle's row in Settings. */
export function BottleRow(): ReactElement {
  const bottle = useBottle();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Bottle size"
        trailing={formatAmount(bottleMl(bottle), bottle.unit)}
        onPress={() => setOpen(true)}
      />
      {open && <BottleSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.betweenCards },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
});
